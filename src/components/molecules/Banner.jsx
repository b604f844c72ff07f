import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { AppIcon } from '@components/atoms/AppIcon';
import { AppText } from '@components/atoms/AppText';
import { Button } from '@components/atoms/Button';
import { Row } from '@components/atoms/Row';
import { Spinner } from '@components/atoms/Spinner';
import { Stack } from '@components/atoms/Stack';
import { TONE_COLORS } from '@components/atoms/toneColors';
import { useAnnouncement } from '@components/atoms/useAnnouncement';
import { radius, spacing, TOUCH_TARGET } from '@themes/tokens';

const MAX_INLINE_MESSAGE_LENGTH = 70;

/**
 * An inline notice. `actions` holds Button props; they sit beside a short message and wrap
 * below a long one.
 */
export function Banner({ tone = 'primary', icon, busy, title, message, actions = [], style }) {
  const { colors } = useTheme();
  const { content, container } = TONE_COLORS[tone];
  const isWide = Boolean(title && message) || message?.length > MAX_INLINE_MESSAGE_LENGTH;
  const isAlert = tone === 'error' || tone === 'warning';
  useAnnouncement(isAlert && [title, message].filter(Boolean).join('. '));
  return (
    <View aria-live="polite" style={[styles.banner, { backgroundColor: colors[container] }, style]}>
      <Row
        gap="md"
        align={title && message ? 'flex-start' : 'center'}
        style={[styles.content, isWide && styles.wideContent]}
      >
        {busy ? <Spinner color={content} /> : <AppIcon name={icon} size={22} color={content} />}
        <Stack fill gap="xs">
          {title ? (
            <AppText variant="button" color={content}>
              {title}
            </AppText>
          ) : null}
          {message ? (
            <AppText color={content} style={styles.message}>
              {message}
            </AppText>
          ) : null}
        </Stack>
      </Row>
      {actions.length > 0 ? (
        <Row wrap justify="flex-end" style={[styles.actions, isWide && styles.wideActions]}>
          {actions.map((action) => (
            <Button key={action.label} variant="text" color={content} {...action} />
          ))}
        </Row>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    minHeight: TOUCH_TARGET,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radius.md,
  },
  content: { flexGrow: 1, flexBasis: 160, paddingVertical: spacing.md, paddingRight: spacing.sm },
  wideContent: { flexBasis: '100%' },
  message: { fontSize: 14, lineHeight: 20 },
  actions: { maxWidth: '100%', rowGap: 0, columnGap: 0 },
  wideActions: { marginTop: -spacing.md },
});
