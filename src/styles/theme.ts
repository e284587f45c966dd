import { useColorScheme } from 'react-native';
import { darkPalette, lightPalette, radii, shadows, sizes, spacing, typography } from './tokens';

const sharedTokens = { radii, shadows, sizes, spacing, typography };

export type Theme = typeof sharedTokens & { scheme: 'light' | 'dark'; colors: typeof lightPalette };

const lightTheme: Theme = { ...sharedTokens, scheme: 'light', colors: lightPalette };
const darkTheme: Theme = { ...sharedTokens, scheme: 'dark', colors: darkPalette };
const styleCaches = { light: new WeakMap(), dark: new WeakMap() };

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? darkTheme : lightTheme;
}

/** Returns the styles of `createStyles`, built once per color scheme. */
export function useStyles<Styles>(createStyles: (theme: Theme) => Styles): Styles {
  const theme = useTheme();
  const cache = styleCaches[theme.scheme];
  if (!cache.has(createStyles)) cache.set(createStyles, createStyles(theme));
  return cache.get(createStyles);
}
