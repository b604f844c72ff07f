import { AppText } from '@components/atoms/AppText';
import { typography } from '@themes/typography';

const MIN_UNIT_FONT_SIZE = 13;

/** A formatted `value` followed by its smaller `unit`, which moves to the next line if needed. */
export function ValueText({ value, unit, variant = 'value', ...textProps }) {
  const fontSize = Math.max(MIN_UNIT_FONT_SIZE, Math.round(typography[variant].fontSize * 0.46));
  const { lineHeight } = typography[variant];
  // The display variant is large already; scaled further, a number would break across lines.
  const maxScale = variant === 'display' ? 1 : 1.3;
  return (
    <AppText variant={variant} maxFontSizeMultiplier={maxScale} {...textProps}>
      {value}
      {unit ? (
        <AppText
          variant="bodyStrong"
          color="textSecondary"
          maxFontSizeMultiplier={maxScale}
          style={{ fontSize, lineHeight }}
        >
          {` ${unit}`}
        </AppText>
      ) : null}
    </AppText>
  );
}
