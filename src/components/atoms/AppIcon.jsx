import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons';
import { useTheme } from 'react-native-paper';

/** A decorative icon. `color` is a key of the theme's colors. */
export function AppIcon({ name, size = 20, color = 'textSecondary', style }) {
  const { colors } = useTheme();
  return (
    <MaterialDesignIcons name={name} size={size} color={colors[color]} style={style} aria-hidden />
  );
}
