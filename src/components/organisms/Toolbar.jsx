import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@components/atoms/AppText';
import { IconButton } from '@components/atoms/IconButton';
import { Row } from '@components/atoms/Row';
import { Stack } from '@components/atoms/Stack';
import { createUseStyles } from '@themes/createUseStyles';
import { spacing } from '@themes/tokens';

/**
 * The navy header. Without `onBack` it is a tab's root and has a large title. `actions` holds
 * IconButton props, and `children` go below the title.
 */
export function Toolbar({ title, subtitle, onBack, actions = [], children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  return (
    <View style={[styles.toolbar, { paddingTop: insets.top }]}>
      <Row style={[styles.titleRow, !onBack && styles.rootTitleRow]}>
        {onBack ? (
          <IconButton icon="arrow-left" label={t('back')} color="onHeader" onPress={onBack} />
        ) : null}
        <Stack fill style={styles.titles}>
          <AppText
            role="heading"
            variant={onBack ? 'title' : 'headline'}
            color="onHeader"
            numberOfLines={2}
            maxFontSizeMultiplier={1.3}
          >
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="caption" color="onHeaderSecondary" maxFontSizeMultiplier={1.3}>
              {subtitle}
            </AppText>
          ) : null}
        </Stack>
        {actions.map((action) => (
          <IconButton key={action.icon} color="onHeader" {...action} />
        ))}
      </Row>
      {children ? <View style={styles.extension}>{children}</View> : null}
    </View>
  );
}

const useStyles = createUseStyles((colors) => ({
  toolbar: { backgroundColor: colors.header },
  titleRow: { gap: 0, minHeight: 64, paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
  rootTitleRow: { paddingLeft: spacing.lg, paddingBottom: spacing.lg },
  titles: { paddingRight: spacing.sm },
  extension: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
}));
