import { BackHandler, TextInput } from 'react-native';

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

/** Adds the parts of React Native's API that the app needs and react-native-web lacks. */
export function installPolyfills(): void {
  installBackHandler();
  // BottomSheetTextInput calls this on blur.
  Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });
}
