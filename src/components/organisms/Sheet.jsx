import { useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@components/atoms/AppText';
import { IconTile } from '@components/atoms/IconTile';
import { Row } from '@components/atoms/Row';
import { useAnnouncement } from '@components/atoms/useAnnouncement';
import { SheetInputContext } from '@components/molecules/SheetInputContext';
import { spacing } from '@themes/tokens';
import { useStyles } from './Sheet.styles';
import { useIsTopSheet } from './SheetHost';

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
  const isTopSheet = useIsTopSheet();
  const [hasInput, setHasInput] = useState(false);
  const [bodyHeight, setBodyHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = contentHeight > bodyHeight + 1;
  useAnnouncement(title);
  // Runs before the Portal mounts the content, so a field with autoFocus still gets the keyboard.
  useLayoutEffect(() => {
    Keyboard.dismiss();
  }, []);

  // A tap outside is also how people close the keyboard, so it must not discard typed text.
  const handleOutsidePress = hasInput ? () => Keyboard.dismiss() : onDismiss;

  return (
    <Portal>
      <View aria-hidden={!isTopSheet} collapsable={false} style={styles.layer}>
        <Modal
          visible
          onDismiss={onDismiss}
          overlayAccessibilityLabel={t('close')}
          style={styles.wrapper}
          contentContainerStyle={styles.container}
        >
          <KeyboardAvoidingView
            behavior="padding"
            keyboardVerticalOffset={-insets.bottom}
            style={styles.keyboardArea}
          >
            <Pressable
              accessible={false}
              tabIndex={-1}
              testID="sheet-outside"
              onPress={handleOutsidePress}
              style={[styles.dismissArea, { minHeight: insets.top + spacing.sm }]}
            />
            <View
              role="dialog"
              aria-modal
              aria-label={title}
              style={[styles.sheet, { paddingBottom: insets.bottom }]}
            >
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
                onLayout={(event) => setBodyHeight(event.nativeEvent.layout.height)}
                onContentSizeChange={(width, height) => setContentHeight(height)}
              >
                <Row gap="md">
                  {icon ? <IconTile icon={icon} tone={tone} /> : null}
                  <AppText role="heading" variant="title" style={styles.title}>
                    {title}
                  </AppText>
                </Row>
                {message ? <AppText color="textSecondary">{message}</AppText> : null}
                <SheetInputContext value={setHasInput}>{children}</SheetInputContext>
              </ScrollView>
              {footer ? (
                <Row
                  gap="md"
                  align="stretch"
                  style={[styles.footer, isOverflowing && styles.dividedFooter]}
                >
                  {footer}
                </Row>
              ) : null}
            </View>
          </KeyboardAvoidingView>
        </Modal>
      </View>
    </Portal>
  );
}
