import { Appearance, BackHandler, TextInput } from 'react-native';
import { createStore } from 'zustand';

/** Makes the Escape key act as Android's Back button: the newest handler is asked first. */
function installBackHandler(): void {
  const handlers = new Set<() => boolean | null | undefined>();
  Object.assign(BackHandler, {
    addEventListener(_eventName: string, handler: () => boolean) {
      handlers.add(handler);
      return { remove: () => handlers.delete(handler) };
    },
  });
  window.addEventListener('keyup', event => {
    if (event.key === 'Escape') [...handlers].reverse().some(handler => handler());
  });
}

/**
 * react-native-web listens to a media query that it also reads on every render, and Chromium drops
 * the change event of a query that was read after the change. This one reads it only on a change.
 */
function installAppearance(): void {
  const darkQuery = window.matchMedia('(prefers-color-scheme: dark)');
  const readPreferences = () => ({ colorScheme: darkQuery.matches ? 'dark' : 'light' });
  const store = createStore(readPreferences);
  darkQuery.addEventListener('change', () => store.setState(readPreferences()));
  Object.assign(Appearance, {
    getColorScheme: () => store.getState().colorScheme,
    addChangeListener: (listener: () => void) => ({ remove: store.subscribe(listener) }),
  });
}

/** Adds the parts of React Native's API that the app needs and react-native-web lacks. */
export function installPolyfills(): void {
  installAppearance();
  installBackHandler();
  // BottomSheetTextInput calls this on blur.
  Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });
}
