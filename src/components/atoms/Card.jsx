import { createUseStyles } from '@themes/createUseStyles';
import { radius, spacing } from '@themes/tokens';
import { Stack } from './Stack';
import { StatusStripe } from './StatusStripe';

export function Card({ stripeColor, padded = true, style, children, ...stackProps }) {
  const styles = useStyles();
  return (
    <Stack style={[styles.card, padded && styles.padded, style]} {...stackProps}>
      {children}
      {stripeColor ? <StatusStripe color={stripeColor} /> : null}
    </Stack>
  );
}

const useStyles = createUseStyles((colors) => ({
  card: {
    overflow: 'hidden',
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  padded: { padding: spacing.lg },
}));
