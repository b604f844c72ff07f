import { View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { radius } from '@themes/tokens';
import { AppIcon } from './AppIcon';
import { TONE_COLORS } from './toneColors';

export function IconTile({ icon, tone = 'primary', size = 44, round }) {
  const { colors } = useTheme();
  const { content, container } = TONE_COLORS[tone];
  const style = {
    width: size,
    height: size,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: round ? radius.pill : radius.md,
    backgroundColor: colors[container],
  };
  return (
    <View style={style}>
      <AppIcon name={icon} size={Math.round(size * 0.52)} color={content} />
    </View>
  );
}
