import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/atoms/Button';
import { IconButton } from '@components/atoms/IconButton';
import { Row } from '@components/atoms/Row';
import { Stack } from '@components/atoms/Stack';
import { Banner } from '@components/molecules/Banner';
import { Sheet } from '@components/organisms/Sheet';
import { useAsyncAction } from '@hooks/useAsyncAction';
import { useScheduleText } from './useScheduleText';

/**
 * A Sheet that stores one edit through `editor`. `getEdit()` gives the function that changes the
 * content, or null to stay open; `deleteEdit` is such a function too. A refused edit is explained
 * above the buttons; the message stays, because removing it would shift the picker during a
 * correction.
 */
export function EditSheet({
  editor: { canEdit, onEdit },
  submitLabel,
  isIncomplete = false,
  getEdit,
  deleteEdit,
  onClose,
  ...sheetProps
}) {
  const { t } = useTranslation('schedule');
  const { describeEditError } = useScheduleText();
  const [editError, setEditError] = useState(null);

  const [submitEdit] = useAsyncAction(async (getEditContent) => {
    try {
      const editContent = await getEditContent();
      if (!editContent) return;
      await onEdit(editContent);
      onClose();
    } catch (error) {
      setEditError(error);
    }
  });

  const footer = (
    <Stack fill gap="md">
      {canEdit ? null : <Banner tone="warning" icon="wifi-off" message={t('editingPaused')} />}
      {editError ? (
        <Banner tone="error" icon="alert-circle-outline" message={describeEditError(editError)} />
      ) : null}
      <Row align="stretch">
        {deleteEdit ? (
          <IconButton
            outlined
            icon="trash-can-outline"
            color="error"
            label={t('common:delete')}
            disabled={!canEdit}
            onPress={() => submitEdit(() => deleteEdit)}
          />
        ) : null}
        <Button fill variant="outlined" label={t('common:cancel')} onPress={onClose} />
        <Button
          fill
          label={submitLabel}
          disabled={!canEdit || isIncomplete}
          onPress={() => submitEdit(getEdit)}
        />
      </Row>
    </Stack>
  );

  return <Sheet footer={footer} onDismiss={onClose} {...sheetProps} />;
}
