import { TouchableRipple } from 'react-native-paper';
import { createUseStyles } from '@themes/createUseStyles';
import { radius, TOUCH_TARGET } from '@themes/tokens';
import { AppIcon } from './AppIcon';

/** `label` is read by screen readers. In a Toolbar, pass `color="onHeader"`. */
export function IconButton({
  icon,
  label,
  color = 'primary',
  outlined,
  disabled = false,
  style,
  ...touchableProps
}) {
  const styles = useStyles();
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={label}
      disabled={disabled}
      style={[styles.button, outlined && styles.outlined, disabled && styles.disabled, style]}
      {...touchableProps}
    >
      <AppIcon name={icon} size={24} color={color} />
    </TouchableRipple>
  );
}

const useStyles = createUseStyles((colors) => ({
  button: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  outlined: { borderRadius: radius.md, borderWidth: 1, borderColor: colors.border },
  disabled: { opacity: 0.38 },
}));
