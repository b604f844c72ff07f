import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { AppText } from '@components/atoms/AppText';
import { useAsyncAction } from '@hooks/useAsyncAction';
import { useDialogs } from '@hooks/useDialogs';
import { useWidgets } from '@hooks/useWidgets';
import { ConnectionBanner } from '@screens/Session/ConnectionBanner';
import { spacing } from '@themes/tokens';
import { useStyles } from './DashboardScreen.styles';
import { WidgetOrderRow } from './WidgetOrderRow';

/** The dashboard in edit mode. */
export function WidgetOrderList({ deviceId, disabled, onEdit }) {
  const { t } = useTranslation('dashboard');
  const styles = useStyles();
  const scrollRef = useAnimatedRef();
  const { widgets, moveWidget, removeWidget } = useWidgets(deviceId);
  const { askConfirmation, reportFailure } = useDialogs();
  // The grid keeps a dragged order by itself, so a failed write remounts it with the stored one.
  const [gridKey, setGridKey] = useState(0);

  async function saveMove(widgetId, toIndex) {
    const isSaved = await reportFailure(t('common:saveFailed'), moveWidget(widgetId, toIndex));
    if (!isSaved) setGridKey((key) => key + 1);
  }

  const [confirmRemoval] = useAsyncAction(async ({ id, title }) => {
    const isConfirmed = await askConfirmation({
      icon: 'trash-can-outline',
      tone: 'error',
      title: t('remove.title', { title }),
      message: t('remove.message'),
      confirmLabel: t('remove.confirm'),
      variant: 'danger',
    });
    if (isConfirmed) await reportFailure(t('common:saveFailed'), removeWidget(id));
  });

  return (
    <Animated.ScrollView ref={scrollRef} contentContainerStyle={styles.orderList}>
      <ConnectionBanner deviceId={deviceId} />
      <AppText variant="caption" color="textSecondary">
        {t('editHint')}
      </AppText>
      <Sortable.Grid
        key={gridKey}
        customHandle
        columns={1}
        rowGap={spacing.sm}
        overDrag="vertical"
        activeItemScale={1.03}
        dragActivationDelay={0}
        scrollableRef={scrollRef}
        sortEnabled={!disabled}
        data={widgets}
        keyExtractor={({ id }) => id}
        onDragEnd={({ key, toIndex }) => saveMove(key, toIndex)}
        renderItem={({ item: widget, index }) => (
          <WidgetOrderRow
            widget={widget}
            index={index}
            widgetCount={widgets.length}
            disabled={disabled}
            onEdit={() => onEdit(widget)}
            onMove={(toIndex) => saveMove(widget.id, toIndex)}
            onRemove={() => confirmRemoval(widget)}
          />
        )}
      />
    </Animated.ScrollView>
  );
}
