import { AppText } from '@components/atoms/AppText';
import { typography } from '@themes/typography';

const MIN_UNIT_FONT_SIZE = 13;

/** A formatted `value` followed by its smaller `unit`. */
export function ValueText({ value, unit, variant = 'value', ...textProps }) {
  const fontSize = Math.max(MIN_UNIT_FONT_SIZE, Math.round(typography[variant].fontSize * 0.46));
  const { lineHeight } = typography[variant];
  return (
    <AppText variant={variant} maxFontSizeMultiplier={1.3} {...textProps}>
      {value}
      {unit ? (
        <AppText
          variant="bodyStrong"
          color="textSecondary"
          maxFontSizeMultiplier={1.3}
          style={{ fontSize, lineHeight }}
        >
          {`\u00A0${unit}`}
        </AppText>
      ) : null}
    </AppText>
  );
}
