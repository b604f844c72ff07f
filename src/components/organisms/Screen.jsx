import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Row } from '@components/atoms/Row';
import { spacing } from '@themes/tokens';
import { useStyles } from './Screen.styles';

// The room between a focused field and the keyboard, for the field's hint or error.
const FIELD_CLEARANCE = 64;
const STICKY_FOOTER_HEIGHT = 72;

/**
 * The frame of every screen: `toolbar`, a scrolling body, and `footer` buttons within reach of a
 * thumb. With `scrollable={false}` the child is a list that scrolls by itself. With
 * `stickyFooter` the footer, which then submits a form, stays above the keyboard.
 */
export function Screen({ toolbar, footer, stickyFooter = false, scrollable = true, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = hasTabBar ? 0 : insets.bottom;

  return (
    <View style={[styles.screen, !footer && { paddingBottom: bottomInset }]}>
      {toolbar}
      {scrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={FIELD_CLEARANCE + (stickyFooter ? STICKY_FOOTER_HEIGHT : 0)}
          keyboardShouldPersistTaps="handled"
          style={styles.body}
          contentContainerStyle={styles.content}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.body}>{children}</View>
      )}
      {footer ? (
        <KeyboardStickyView enabled={stickyFooter} offset={{ opened: bottomInset }}>
          <Row
            gap="md"
            align="stretch"
            style={[
              styles.footer,
              !hasTabBar && styles.raisedFooter,
              { paddingBottom: bottomInset + spacing.md },
            ]}
          >
            {footer}
          </Row>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}
