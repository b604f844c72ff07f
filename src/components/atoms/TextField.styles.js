import { createUseStyles } from '@themes/createUseStyles';
import { radius, spacing } from '@themes/tokens';
import { fontFamilies } from '@themes/typography';

const LABEL_OVERLAP = 24;

export const useStyles = createUseStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focusedBox: { borderColor: colors.primary },
  invalidBox: { borderColor: colors.error },
  label: { fontSize: 12, lineHeight: 16, paddingTop: spacing.sm, paddingHorizontal: spacing.md },
  // The input extends under the label, so that the whole box is its touch target.
  inputRow: { flexDirection: 'row', marginTop: -LABEL_OVERLAP },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 56,
    paddingTop: LABEL_OVERLAP,
    paddingBottom: 6,
    paddingHorizontal: spacing.md,
    outlineWidth: 0,
    outlineStyle: 'solid',
    fontFamily: fontFamilies.regular,
    fontSize: 16,
    color: colors.text,
  },
  multilineInput: {
    minHeight: 104,
    paddingTop: LABEL_OVERLAP + spacing.xs,
    textAlignVertical: 'top',
  },
  suffix: {
    maxWidth: '50%',
    alignSelf: 'flex-end',
    paddingRight: spacing.md,
    paddingBottom: spacing.sm,
  },
  message: { paddingHorizontal: spacing.xs },
}));
