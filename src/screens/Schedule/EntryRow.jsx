import { useTranslation } from 'react-i18next';
import { TouchableRipple } from 'react-native-paper';
import { AppIcon } from '@components/atoms/AppIcon';
import { AppText } from '@components/atoms/AppText';
import { Badge } from '@components/atoms/Badge';
import { IconButton } from '@components/atoms/IconButton';
import { Row } from '@components/atoms/Row';
import { Stack } from '@components/atoms/Stack';
import { useStyles } from './ScheduleScreen.styles';

const STATUS_BADGES = {
  unsynced: { tone: 'primary', icon: 'sync' },
  removed: { tone: 'error', icon: 'trash-can-outline' },
};

/** A slot or an exception day. A removed one stays listed, and can be restored, until the write. */
export function EntryRow({ title, description, badge, status, canEdit, onOpen, onRestore }) {
  const { t } = useTranslation('schedule');
  const styles = useStyles();
  const isRemoved = status === 'removed';

  const text = (
    <Stack fill style={styles.entryText}>
      <Row wrap justify="space-between" style={styles.entryTitleRow}>
        <AppText
          variant="heading"
          color={isRemoved ? 'textSecondary' : 'text'}
          style={isRemoved && styles.removedTitle}
        >
          {title}
        </AppText>
        <Row wrap gap="xs" style={styles.entryBadges}>
          {badge}
          {status === 'synced' ? null : (
            <Badge label={t(`statuses.${status}`)} {...STATUS_BADGES[status]} />
          )}
        </Row>
      </Row>
      {description ? (
        <AppText variant="caption" color="textSecondary">
          {description}
        </AppText>
      ) : null}
    </Stack>
  );

  if (isRemoved) {
    return (
      <Row gap="xs" style={[styles.entry, styles.removedEntry]}>
        {text}
        <IconButton
          icon="restore"
          label={t('restore', { name: title })}
          disabled={!canEdit}
          onPress={onRestore}
        />
      </Row>
    );
  }
  return (
    <TouchableRipple role="button" disabled={!canEdit} onPress={onOpen}>
      <Row style={styles.entry}>
        {text}
        {canEdit ? <AppIcon name="chevron-right" size={22} /> : null}
      </Row>
    </TouchableRipple>
  );
}
