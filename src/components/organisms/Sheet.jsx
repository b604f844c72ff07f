import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@components/atoms/AppText';
import { IconTile } from '@components/atoms/IconTile';
import { Row } from '@components/atoms/Row';
import { spacing } from '@themes/tokens';
import { useDoubleTapShield } from './DoubleTapShield';
import { useStyles } from './Sheet.styles';

/**
 * A modal bottom sheet, shown while it is mounted. `footer` stays visible below the scrolling body.
 *
 * The content renders in a Portal, outside the navigator, and receives new props one render
 * late, which makes a controlled input lose characters. So keep the state of a form in a child.
 */
export function Sheet({ icon, tone, title, message, footer, onDismiss, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  useDoubleTapShield();
  return (
    <Portal>
      <Modal
        visible
        onDismiss={onDismiss}
        overlayAccessibilityLabel={t('close')}
        style={styles.wrapper}
        contentContainerStyle={styles.container}
      >
        <KeyboardAvoidingView behavior="padding" style={styles.keyboardArea}>
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={onDismiss}
            style={[styles.dismissArea, { minHeight: insets.top + spacing.sm }]}
          />
          <View
            role="dialog"
            aria-modal
            aria-label={title}
            style={[styles.sheet, { paddingBottom: insets.bottom }]}
          >
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              <Row gap="md">
                {icon ? <IconTile icon={icon} tone={tone} /> : null}
                <AppText role="heading" variant="title" style={styles.title}>
                  {title}
                </AppText>
              </Row>
              {message ? <AppText color="textSecondary">{message}</AppText> : null}
              {children}
            </ScrollView>
            {footer ? (
              <Row gap="md" align="stretch" style={styles.footer}>
                {footer}
              </Row>
            ) : null}
          </View>
        </KeyboardAvoidingView>
      </Modal>
    </Portal>
  );
}
