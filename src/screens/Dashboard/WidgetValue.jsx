import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { ValueText } from '@components/molecules/ValueText';
import { typography } from '@themes/typography';

/** In dp, after the font scale. */
const MIN_FONT_SIZE = 13;
const MAX_FONT_SCALE = 1.3;
// Average character widths: of the value, relative to its font size, and of the unit, in dp.
const VALUE_CHARACTER_WIDTH_EM = 0.65;
const UNIT_CHARACTER_WIDTH = 10;

function fitFontSize({ width, fontScale, value, unit }) {
  const valueWidth = width / fontScale - (unit ? (unit.length + 0.5) * UNIT_CHARACTER_WIDTH : 0);
  const fontSize = Math.floor(valueWidth / (value.length * VALUE_CHARACTER_WIDTH_EM));
  return Math.max(MIN_FONT_SIZE / fontScale, Math.min(typography.metric.fontSize, fontSize));
}

/** A large value that shrinks to fit its line, so that no digit is cut off. */
export function WidgetValue({ value, unit, style, ...textProps }) {
  const [width, setWidth] = useState(Infinity);
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  return (
    <View style={style} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <ValueText
        variant="metric"
        value={value}
        unit={unit}
        style={{ fontSize: fitFontSize({ width, fontScale, value, unit }) }}
        {...textProps}
      />
    </View>
  );
}
