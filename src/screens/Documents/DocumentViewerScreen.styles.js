import { StyleSheet } from 'react-native';
import { createUseStyles } from '@themes/createUseStyles';

export const useStyles = createUseStyles((colors) => ({
  loadingOverlay: { ...StyleSheet.absoluteFill, backgroundColor: colors.background },
}));
