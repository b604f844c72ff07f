import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Line, Rect, Text } from 'react-native-svg';
import { fontFamilies } from '@themes/typography';

const TERMINAL_XS = [60, 105, 150, 195, 240, 285, 330];
const INK = '#1A1F27';

/** What the simulated camera sees: a device in a panel, bearing one of the sample labels. */
export function LabelImage({ label, isTorchOn }) {
  return (
    <Svg
      aria-hidden
      style={StyleSheet.absoluteFill}
      width="100%"
      height="100%"
      viewBox="0 0 390 600"
      preserveAspectRatio="xMidYMid slice"
    >
      <Rect width={390} height={600} fill="#3B434F" />
      <Rect y={270} width={390} height={60} fill="#79828F" />
      {TERMINAL_XS.map((x, index) => (
        <Line
          key={x}
          x1={x}
          x2={x}
          y1={0}
          y2={600}
          stroke={index % 2 ? '#35598F' : '#8F4038'}
          strokeWidth={9}
        />
      ))}
      <Rect x={24} y={130} width={342} height={340} rx={16} fill="#AEB6C2" />
      {[162, 438].flatMap((y) =>
        TERMINAL_XS.map((x) => <Circle key={`${x}-${y}`} cx={x} cy={y} r={13} fill="#59626F" />),
      )}
      <G transform="rotate(-2 195 300)" opacity={label.isWorn ? 0.6 : 1}>
        <Rect x={70} y={222} width={250} height={156} rx={8} fill="#F7F7F2" />
        <Text x={88} y={252} fill={INK} fontSize={15} fontFamily={fontFamilies.semiBold}>
          {label.brand}
        </Text>
        <Text x={86} y={302} fill={INK} fontSize={44} fontFamily={fontFamilies.bold}>
          {label.code}
        </Text>
        {label.lines.map((line, index) => (
          <Text
            key={line}
            x={88}
            y={334 + index * 22}
            fill={INK}
            fontSize={15}
            fontFamily={fontFamilies.regular}
          >
            {line}
          </Text>
        ))}
      </G>
      <Rect width={390} height={600} fill="#000000" opacity={isTorchOn ? 0 : 0.18} />
    </Svg>
  );
}
