import { configureFonts, DefaultTheme } from 'react-native-paper';
import { darkColors, lightColors } from './tokens';
import { fontFamilies } from './typography';

/** Maps every Material color role to a token, so that no Paper default shows through. */
function createMaterialColors(colors) {
  const accentRoles = ['Secondary', 'Tertiary'].flatMap((role) => [
    [role.toLowerCase(), colors.primary],
    [`on${role}`, colors.onPrimary],
    [`${role.toLowerCase()}Container`, colors.primaryContainer],
    [`on${role}Container`, colors.primary],
  ]);
  const elevationLevels = [1, 2, 3, 4, 5].map((level) => [`level${level}`, colors.surface]);
  return {
    ...Object.fromEntries(accentRoles),
    onPrimaryContainer: colors.primary,
    onBackground: colors.text,
    onSurface: colors.text,
    surfaceVariant: colors.neutralContainer,
    onSurfaceVariant: colors.textSecondary,
    surfaceDisabled: colors.neutralContainer,
    onSurfaceDisabled: colors.textSecondary,
    onError: colors.surface,
    onErrorContainer: colors.error,
    outline: colors.textSecondary,
    outlineVariant: colors.border,
    inverseSurface: colors.text,
    inverseOnSurface: colors.surface,
    inversePrimary: colors.primaryContainer,
    elevation: { level0: 'transparent', ...Object.fromEntries(elevationLevels) },
  };
}

function createNavigationTheme(colors, isDark) {
  const createFont = (fontFamily) => ({ fontFamily, fontWeight: 'normal' });
  return {
    dark: isDark,
    colors: { ...colors, card: colors.surface, notification: colors.error },
    fonts: {
      regular: createFont(fontFamilies.regular),
      medium: createFont(fontFamilies.medium),
      bold: createFont(fontFamilies.semiBold),
      heavy: createFont(fontFamilies.bold),
    },
  };
}

// Importing MD3DarkTheme or MD3LightTheme would pull all of Paper into the production bundle.
function createTheme(colors, isDark) {
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, ...createMaterialColors(colors), ...colors },
    fonts: configureFonts({ config: { fontFamily: fontFamilies.medium, fontWeight: 'normal' } }),
    navigation: createNavigationTheme(colors, isDark),
  };
}

export const lightTheme = createTheme(lightColors, false);
export const darkTheme = createTheme(darkColors, true);
