import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

/** A bar along the left edge of its parent. `color` is a key of the theme's colors. */
export function StatusStripe({ color }) {
  const { colors } = useTheme();
  return <View style={[styles.stripe, { backgroundColor: colors[color] }]} />;
}

const styles = StyleSheet.create({
  stripe: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 4 },
});
