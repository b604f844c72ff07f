import { Text, useTheme } from 'react-native-paper';
import { typography } from '@themes/typography';

/** `variant` is a key of `typography`, and `color` a key of the theme's colors. */
export function AppText({ variant = 'body', color = 'text', align, style, ...textProps }) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={2}
      style={[typography[variant], { minWidth: 0, color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
