import { StyleSheet, useWindowDimensions } from 'react-native';
import { TouchableRipple, useTheme } from 'react-native-paper';
import { radius, spacing, TOUCH_TARGET } from '@themes/tokens';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { Row } from './Row';
import { Spinner } from './Spinner';

const VARIANTS = {
  primary: { background: 'primary', content: 'onPrimary' },
  outlined: { background: 'surface', content: 'primary', border: 'border' },
  tonal: { background: 'primaryContainer', content: 'primary' },
  text: { content: 'primary' },
  force: { background: 'force', content: 'onForce' },
  danger: { background: 'error', content: 'surface' },
  dangerOutlined: { background: 'surface', content: 'error', border: 'border' },
};

// With larger text, a button that shares its row needs the icon's width to keep each word whole.
const MAX_FONT_SCALE_WITH_ICON = 1.15;

function getDisabledColors({ background }) {
  return { background: background && 'neutralContainer', content: 'textSecondary' };
}

/** Unlike Paper's Button, the label wraps, which long French and Italian labels need. */
export function Button({
  label,
  icon,
  variant = 'primary',
  color,
  disabled = false,
  loading = false,
  fill,
  style,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const hasRoomForIcon = !fill || fontScale <= MAX_FONT_SCALE_WITH_ICON;
  const { background, content, border } = disabled
    ? getDisabledColors(VARIANTS[variant])
    : VARIANTS[variant];
  const contentColor = color && !disabled ? color : content;
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      style={[
        styles.button,
        variant === 'text' && styles.textButton,
        fill && styles.fill,
        { backgroundColor: colors[background], borderColor: colors[border] ?? 'transparent' },
        style,
      ]}
      {...touchableProps}
    >
      <Row justify="center">
        {loading ? <Spinner color={contentColor} /> : null}
        {icon && hasRoomForIcon && !loading ? <AppIcon name={icon} color={contentColor} /> : null}
        <AppText variant="button" color={contentColor} align="center" style={styles.label}>
          {label}
        </AppText>
      </Row>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.md,
    borderWidth: 1,
  },
  textButton: { paddingHorizontal: spacing.sm },
  fill: { flex: 1 },
  label: { flexShrink: 1 },
});
