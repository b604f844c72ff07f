import { View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Svg, { Circle, Rect } from 'react-native-svg';

const TERMINAL_XS = [74, 92, 110, 128, 146];

/** A module on its DIN rail. */
export function DeviceIllustration({ width = 220 }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={width} height={(width * 200) / 220} viewBox="0 0 220 200">
        <Circle cx={110} cy={100} r={98} fill={colors.primaryContainer} opacity={0.55} />
        <Circle cx={110} cy={100} r={72} fill={colors.primaryContainer} />
        <Rect
          x={0}
          y={92}
          width={220}
          height={16}
          rx={3}
          fill={colors.textSecondary}
          opacity={0.3}
        />
        <Rect x={56} y={52} width={108} height={96} rx={10} fill={colors.surface} />
        <Rect x={56} y={78} width={108} height={44} fill={colors.header} />
        <Rect
          x={56}
          y={52}
          width={108}
          height={96}
          rx={10}
          fill="none"
          stroke={colors.primary}
          strokeWidth={2.5}
        />
        {[65, 135].flatMap((y) =>
          TERMINAL_XS.map((x) => (
            <Circle
              key={`${x}-${y}`}
              cx={x}
              cy={y}
              r={5}
              fill="none"
              stroke={colors.primary}
              strokeWidth={2}
            />
          )),
        )}
        <Circle cx={74} cy={100} r={4} fill={colors.headerSuccess} />
        <Circle cx={88} cy={100} r={4} fill={colors.force} />
        <Rect x={112} y={97} width={38} height={6} rx={3} fill={colors.onHeader} opacity={0.45} />
      </Svg>
    </View>
  );
}
