import { View } from 'react-native';
import { spacing } from '@themes/tokens';

/** A column. `gap` is a key of `spacing`; `fill` takes the free space of the parent. */
export function Stack({ gap, fill, align, style, ...viewProps }) {
  const layout = { gap: spacing[gap], flex: fill ? 1 : undefined, alignItems: align };
  return <View style={[layout, style]} {...viewProps} />;
}
