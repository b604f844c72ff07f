import { Canvas, Circle, Group, Line, Path } from '@shopify/react-native-skia';
import { useState } from 'react';
import { View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { getValueRange, splitAtGaps } from '@domain/trend';

const INSET = 6;

function createProjection({ width, height, startTime, endTime, range }) {
  const span = range.max - range.min;
  return ({ time, value }) => {
    const fraction = span === 0 ? 0.5 : Math.min(1, Math.max(0, (value - range.min) / span));
    return {
      x: ((time - startTime) / (endTime - startTime)) * (width - INSET),
      y: height - INSET - fraction * (height - 2 * INSET),
    };
  };
}

function Run({ points, height, color }) {
  const [firstPoint] = points;
  if (points.length === 1) {
    return <Circle cx={firstPoint.x} cy={firstPoint.y} r={2} color={color} />;
  }
  const line = `M${points.map(({ x, y }) => `${x} ${y}`).join(' L')}`;
  return (
    <Group color={color}>
      <Path path={`${line} V${height} H${firstPoint.x} Z`} opacity={0.13} />
      <Path path={line} style="stroke" strokeWidth={2.25} strokeJoin="round" strokeCap="round" />
    </Group>
  );
}

/**
 * Draws `samples` over the `windowMs` that end at `endTime`, with gaps left open. `range` fixes
 * the vertical axis as `{ min, max }`; by default it fits the samples.
 */
export function TrendChart({
  label,
  samples,
  endTime,
  windowMs,
  maxGapMs,
  range,
  height = 72,
  color = 'primary',
}) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const startTime = endTime - windowMs;
  const visibleSamples = samples.filter(({ time }) => time >= startTime);
  const axisRange = range ?? getValueRange(visibleSamples) ?? { min: 0, max: 0 };
  const projectSample = createProjection({ width, height, startTime, endTime, range: axisRange });
  const runs = splitAtGaps(visibleSamples, maxGapMs).map((run) => run.map(projectSample));
  const lastPoint = runs.at(-1)?.at(-1);

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ height }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 ? (
        <Canvas style={{ width, height }}>
          {[0.5, height / 2, height - 0.5].map((y) => (
            <Line
              key={y}
              p1={{ x: 0, y }}
              p2={{ x: width, y }}
              color={colors.border}
              strokeWidth={1}
            />
          ))}
          {runs.map((points, index) => (
            <Run key={index} points={points} height={height} color={colors[color]} />
          ))}
          {lastPoint ? (
            <Circle cx={lastPoint.x} cy={lastPoint.y} r={4} color={colors[color]} />
          ) : null}
        </Canvas>
      ) : null}
    </View>
  );
}
