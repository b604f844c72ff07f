import { StyleSheet } from 'react-native';
import { createUseStyles } from '@themes/createUseStyles';
import { radius, spacing } from '@themes/tokens';

const CORNER_STROKE = 4;

export const useStyles = createUseStyles((colors) => ({
  viewfinderScreen: { flex: 1, backgroundColor: colors.header },
  viewfinder: { flex: 1, overflow: 'hidden', alignItems: 'center', justifyContent: 'center' },
  camera: StyleSheet.absoluteFill,
  guide: { width: '80%', maxWidth: 420, aspectRatio: 1.5 },
  corner: { position: 'absolute', width: 36, height: 36, borderColor: colors.onHeader },
  topLeft: {
    top: 0,
    left: 0,
    borderTopWidth: CORNER_STROKE,
    borderLeftWidth: CORNER_STROKE,
    borderTopLeftRadius: radius.md,
  },
  topRight: {
    top: 0,
    right: 0,
    borderTopWidth: CORNER_STROKE,
    borderRightWidth: CORNER_STROKE,
    borderTopRightRadius: radius.md,
  },
  bottomLeft: {
    bottom: 0,
    left: 0,
    borderBottomWidth: CORNER_STROKE,
    borderLeftWidth: CORNER_STROKE,
    borderBottomLeftRadius: radius.md,
  },
  bottomRight: {
    bottom: 0,
    right: 0,
    borderBottomWidth: CORNER_STROKE,
    borderRightWidth: CORNER_STROKE,
    borderBottomRightRadius: radius.md,
  },
  hint: {
    position: 'absolute',
    bottom: spacing.lg,
    maxWidth: '90%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.lg,
    backgroundColor: colors.header,
  },
  controls: { paddingTop: spacing.lg, paddingHorizontal: spacing.lg },
  sideControl: { width: 56, height: 56, backgroundColor: colors.headerTrack },
  activeSideControl: { backgroundColor: colors.onHeader },
  shutter: {
    width: 76,
    height: 76,
    padding: spacing.xs,
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: colors.onHeader,
  },
  shutterDisc: { flex: 1, borderRadius: radius.pill, backgroundColor: colors.onHeader },
  disabledShutter: { opacity: 0.4 },
}));
