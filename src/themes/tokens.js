const sharedColors = {
  onHeader: '#FFFFFF',
  onHeaderSecondary: '#C3D4EA',
  headerTrack: 'rgba(255, 255, 255, 0.2)',
  headerSuccess: '#6BD69A',
  headerError: '#FF9C94',
  force: '#F5A524',
  onForce: '#241600',
};

export const lightColors = {
  ...sharedColors,
  header: '#0B3463',
  primary: '#0F4C91',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E1ECFA',
  background: '#F3F5F9',
  surface: '#FFFFFF',
  border: '#DDE3EC',
  text: '#111B2B',
  textSecondary: '#55637A',
  neutralContainer: '#E9EDF3',
  success: '#17703F',
  successContainer: '#DFF4E7',
  warning: '#8A4B00',
  warningContainer: '#FFEBC7',
  error: '#B3261E',
  errorContainer: '#FDE6E4',
  backdrop: 'rgba(6, 14, 28, 0.55)',
};

export const darkColors = {
  ...sharedColors,
  header: '#0C1D33',
  primary: '#8DBBF5',
  onPrimary: '#08203F',
  primaryContainer: '#18314F',
  background: '#0B1220',
  surface: '#151F30',
  border: '#27344A',
  text: '#EDF2F9',
  textSecondary: '#9DACC2',
  neutralContainer: '#222E42',
  success: '#6BD69A',
  successContainer: '#123524',
  warning: '#FFC566',
  warningContainer: '#3D2A08',
  error: '#FF9C94',
  errorContainer: '#451A18',
  backdrop: 'rgba(0, 0, 0, 0.65)',
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const radius = { sm: 8, md: 12, lg: 24, pill: 999 };
export const TOUCH_TARGET = 48;
