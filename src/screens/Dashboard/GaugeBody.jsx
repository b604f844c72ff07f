import { Canvas, Group, Path } from '@shopify/react-native-skia';
import { useState } from 'react';
import { View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { AppText } from '@components/atoms/AppText';
import { Row } from '@components/atoms/Row';
import { getRangeFraction } from '@domain/widgetReadings';
import { getRange } from '@domain/widgets';
import { useFormatter } from '@i18n/useFormatter';
import { useStyles } from './WidgetCard.styles';
import { WidgetValue } from './WidgetValue';

const MAX_DIAMETER = 148;
const STROKE_WIDTH = 12;
const HEIGHT_RATIO = 0.88;
const START_ANGLE = 0.75 * Math.PI;
const FULL_SWEEP_ANGLE = 1.5 * Math.PI;

/** An SVG path of `fraction` of the dial: three quarters of a circle, open at the bottom. */
function createArcPath(diameter, fraction) {
  const center = diameter / 2;
  const radius = center - STROKE_WIDTH / 2;
  const formatPoint = (angle) =>
    `${center + radius * Math.cos(angle)} ${center + radius * Math.sin(angle)}`;
  const sweepAngle = fraction * FULL_SWEEP_ANGLE;
  const largeArcFlag = sweepAngle > Math.PI ? 1 : 0;
  const endPoint = formatPoint(START_ANGLE + sweepAngle);
  return `M${formatPoint(START_ANGLE)} A${radius} ${radius} 0 ${largeArcFlag} 1 ${endPoint}`;
}

export function GaugeBody({ widget, value, text, unit, textColor, graphColor }) {
  const { colors } = useTheme();
  const { formatNumber } = useFormatter();
  const styles = useStyles();
  const [diameter, setDiameter] = useState(MAX_DIAMETER);
  const range = getRange(widget);
  const size = { width: diameter, height: diameter * HEIGHT_RATIO };

  function handleLayout({ nativeEvent }) {
    // A hidden tab has no width.
    setDiameter(Math.min(MAX_DIAMETER, nativeEvent.layout.width) || diameter);
  }

  return (
    <View style={styles.gauge} onLayout={handleLayout}>
      <View style={size}>
        <Canvas style={size}>
          <Group style="stroke" strokeWidth={STROKE_WIDTH} strokeCap="round">
            <Path path={createArcPath(diameter, 1)} color={colors.neutralContainer} />
            {range && value !== null ? (
              <Path
                path={createArcPath(diameter, getRangeFraction(value, range))}
                color={colors[graphColor]}
              />
            ) : null}
          </Group>
        </Canvas>
        <View style={styles.gaugeCenter}>
          <WidgetValue value={text} color={textColor} align="center" />
          <AppText color="textSecondary" align="center" maxFontSizeMultiplier={1.3}>
            {unit}
          </AppText>
        </View>
      </View>
      {range ? (
        <Row wrap justify="space-between" style={[styles.gaugeLimits, { width: diameter }]}>
          {[range.min, range.max].map((limit) => (
            <AppText key={limit} variant="caption" color="textSecondary">
              {formatNumber(limit)}
            </AppText>
          ))}
        </Row>
      ) : null}
    </View>
  );
}
