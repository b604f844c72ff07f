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

/** An SVG path of three quarters of a circle, open at the bottom. */
function createArcPath(diameter) {
  const center = diameter / 2;
  const radius = center - STROKE_WIDTH / 2;
  const offset = radius * Math.SQRT1_2;
  const y = center + offset;
  return `M${center - offset} ${y} A${radius} ${radius} 0 1 1 ${center + offset} ${y}`;
}

export function GaugeBody({ widget, value, text, unit, textColor, graphColor }) {
  const { colors } = useTheme();
  const { formatNumber } = useFormatter();
  const styles = useStyles();
  const [diameter, setDiameter] = useState(MAX_DIAMETER);
  const range = getRange(widget);
  const size = { width: diameter, height: diameter * HEIGHT_RATIO };
  const arcPath = createArcPath(diameter);

  function handleLayout({ nativeEvent }) {
    // A hidden tab has no width.
    setDiameter(Math.min(MAX_DIAMETER, nativeEvent.layout.width) || diameter);
  }

  return (
    <View style={styles.gauge} onLayout={handleLayout}>
      <View style={size}>
        <Canvas style={size}>
          <Group style="stroke" strokeWidth={STROKE_WIDTH} strokeCap="round">
            <Path path={arcPath} color={colors.neutralContainer} />
            {range && value !== null ? (
              <Path
                path={arcPath}
                end={getRangeFraction(value, range)}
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
