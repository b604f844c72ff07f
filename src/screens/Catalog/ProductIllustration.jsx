import { View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Svg, { Circle, G, Polyline, Rect } from 'react-native-svg';

const VIEW_WIDTH = 160;
const VIEW_HEIGHT = 120;
const TERMINAL_PITCH = 16;
const BAR_HEIGHTS = [8, 14, 11, 20, 16];

function ControllerFace({ colors }) {
  return (
    <>
      <Rect x={26} y={46} width={66} height={28} rx={4} fill={colors.onHeader} opacity={0.16} />
      <Polyline
        points="32,67 43,60 53,64 66,53 76,58 86,53"
        fill="none"
        stroke={colors.headerSuccess}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle
        cx={119}
        cy={60}
        r={12}
        fill="none"
        stroke={colors.onHeaderSecondary}
        strokeWidth={2.5}
      />
      <Circle cx={119} cy={60} r={5} fill={colors.onHeaderSecondary} />
    </>
  );
}

function EnergyMonitorFace({ colors }) {
  return BAR_HEIGHTS.map((height, index) => (
    <Rect
      key={index}
      x={54 + index * 11}
      y={71 - height}
      width={8}
      height={height}
      rx={2}
      fill={colors.headerSuccess}
    />
  ));
}

function IoModuleFace({ colors }) {
  return [53, 67].flatMap((y, rowIndex) =>
    [0, 1, 2, 3, 4, 5].map((columnIndex) => {
      const isLit = (rowIndex + columnIndex) % 3 !== 2;
      return (
        <Circle
          key={`${rowIndex}-${columnIndex}`}
          cx={40 + columnIndex * TERMINAL_PITCH}
          cy={y}
          r={3.5}
          fill={isLit ? colors.headerSuccess : colors.onHeaderSecondary}
          opacity={isLit ? 1 : 0.35}
        />
      );
    }),
  );
}

const DRAWING_BY_FAMILY = {
  controller: { terminalCount: 7, Face: ControllerFace },
  energyMonitor: { terminalCount: 4, Face: EnergyMonitorFace },
  ioModule: { terminalCount: 6, Face: IoModuleFace },
};

/** A device of `family` on its DIN rail. */
export function ProductIllustration({ family, width }) {
  const { colors } = useTheme();
  const { terminalCount, Face } = DRAWING_BY_FAMILY[family];
  const housingWidth = (terminalCount + 1) * TERMINAL_PITCH;
  const left = (VIEW_WIDTH - housingWidth) / 2;
  const housing = { x: left, y: 14, width: housingWidth, height: 92, rx: 9 };
  const terminalXs = Array.from(
    { length: terminalCount },
    (_, index) => left + (index + 1) * TERMINAL_PITCH,
  );

  return (
    <View aria-hidden>
      <Svg
        width={width}
        height={(width * VIEW_HEIGHT) / VIEW_WIDTH}
        viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}
      >
        <Rect
          y={52}
          width={VIEW_WIDTH}
          height={16}
          rx={3}
          fill={colors.textSecondary}
          opacity={0.3}
        />
        <Rect {...housing} fill={colors.surface} />
        <Rect x={left} y={39} width={housingWidth} height={42} fill={colors.header} />
        <G fill="none" stroke={colors.primary} strokeWidth={2}>
          <Rect {...housing} strokeWidth={2.5} />
          {[27, 93].flatMap((y) =>
            terminalXs.map((x) => <Circle key={`${x}-${y}`} cx={x} cy={y} r={4.5} />),
          )}
        </G>
        <Face colors={colors} />
      </Svg>
    </View>
  );
}
