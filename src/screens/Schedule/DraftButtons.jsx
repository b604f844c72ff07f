import { useTranslation } from 'react-i18next';
import { Button } from '@components/atoms/Button';
import { IconButton } from '@components/atoms/IconButton';
import { countChanges } from '@domain/scheduleChanges';
import { hasConflict } from '@domain/scheduleDraft';

export function DraftButtons({ channel, canWrite, isWriting, onDiscard, onWrite }) {
  const { t } = useTranslation('schedule');
  if (channel.isRemoved) {
    return (
      <Button
        fill
        variant="outlined"
        icon="undo-variant"
        label={t('discard.action')}
        onPress={onDiscard}
      />
    );
  }
  const writeProps = hasConflict(channel)
    ? { icon: 'swap-horizontal', label: t('conflict.review') }
    : { icon: 'upload', label: t('write', { count: countChanges(channel) }) };
  return (
    <>
      <IconButton
        outlined
        icon="undo-variant"
        label={t('discard.action')}
        disabled={isWriting}
        onPress={onDiscard}
      />
      <Button fill disabled={!canWrite} loading={isWriting} onPress={onWrite} {...writeProps} />
    </>
  );
}
