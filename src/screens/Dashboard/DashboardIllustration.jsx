import { useTheme } from 'react-native-paper';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

/** A miniature dashboard with one free position. */
export function DashboardIllustration() {
  const { colors } = useTheme();
  return (
    <Svg width={180} height={150} viewBox="0 0 180 150" aria-hidden>
      <G fill={colors.surface} stroke={colors.border} strokeWidth={1.5}>
        <Rect x={1} y={1} width={85} height={84} rx={10} />
        <Rect x={94} y={1} width={85} height={38} rx={10} />
        <Rect x={1} y={93} width={178} height={56} rx={10} />
      </G>
      <Rect x={104} y={15} width={32} height={10} rx={5} fill={colors.neutralContainer} />
      <Circle cx={161} cy={20} r={10} fill={colors.successContainer} />
      <Circle cx={161} cy={20} r={4} fill={colors.success} />
      <Rect
        x={94}
        y={47}
        width={85}
        height={38}
        rx={10}
        fill={colors.primaryContainer}
        stroke={colors.primary}
        strokeWidth={1.5}
        strokeDasharray="5 4"
      />
      <G fill="none" stroke={colors.primary} strokeLinecap="round" strokeLinejoin="round">
        <Path d="M25 65 A26 26 0 1 1 62 65" stroke={colors.neutralContainer} strokeWidth={8} />
        <Path d="M25 65 A26 26 0 0 1 62 28.3" strokeWidth={8} />
        <Path d="M129 66 H144 M136.5 58.5 V73.5" strokeWidth={2.5} />
        <Path d="M14 134 L40 124 L64 130 L96 112 L124 119 L164 106" strokeWidth={2.5} />
      </G>
      <Circle cx={164} cy={106} r={4} fill={colors.primary} />
    </Svg>
  );
}
