import { createUseStyles } from '@themes/createUseStyles';
import { spacing } from '@themes/tokens';

export const useStyles = createUseStyles(() => ({
  passwordArea: { padding: spacing.lg },
  stepMarker: { width: 32, height: 32, alignItems: 'center', justifyContent: 'center' },
}));
