import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { AppIcon } from '@components/atoms/AppIcon';
import { AppText } from '@components/atoms/AppText';
import { Row } from '@components/atoms/Row';
import { useAnnouncement } from '@components/atoms/useAnnouncement';
import { createUseStyles } from '@themes/createUseStyles';
import { radius, spacing } from '@themes/tokens';

// Clears a footer that stands above a tab bar.
const BOTTOM_OFFSET = 140;

function ToastMessage({ message }) {
  const styles = useStyles();
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Row aria-live="polite" style={styles.toast}>
      <AppIcon name="check-circle" color="surface" />
      <AppText variant="bodyStrong" color="surface" style={styles.message}>
        {message}
      </AppText>
    </Row>
  );
}

const TOAST_CONFIG = {
  success: ({ text1, isVisible }) => <ToastMessage message={isVisible && text1} />,
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={TOAST_CONFIG}
      position="bottom"
      bottomOffset={insets.bottom + BOTTOM_OFFSET}
      visibilityTime={2500}
    />
  );
}

const useStyles = createUseStyles((colors) => ({
  toast: {
    pointerEvents: 'none',
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.md,
    backgroundColor: colors.text,
  },
  message: { flexShrink: 1 },
}));
