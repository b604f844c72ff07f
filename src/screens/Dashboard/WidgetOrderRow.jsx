import { useTranslation } from 'react-i18next';
import { TouchableRipple } from 'react-native-paper';
import Sortable from 'react-native-sortables';
import { AppIcon } from '@components/atoms/AppIcon';
import { AppText } from '@components/atoms/AppText';
import { Card } from '@components/atoms/Card';
import { IconButton } from '@components/atoms/IconButton';
import { IconTile } from '@components/atoms/IconTile';
import { Row } from '@components/atoms/Row';
import { Stack } from '@components/atoms/Stack';
import { getRange } from '@domain/widgets';
import { useStyles } from './DashboardScreen.styles';
import { useWidgetText } from './useWidgetText';
import { WIDGET_ICONS } from './widgetIcons';

export function WidgetOrderRow({ widget, index, widgetCount, disabled, onEdit, onMove, onRemove }) {
  const { t } = useTranslation('dashboard');
  const { formatRange } = useWidgetText();
  const styles = useStyles();
  const { title, type, variable } = widget;
  const range = getRange(widget);
  const details = [t(`types.${type}`), range && formatRange(range, variable.unit)];
  const targetIndexes = { moveUp: index - 1, moveDown: index + 1 };
  const moveActions = Object.entries(targetIndexes)
    .filter(([, toIndex]) => !disabled && toIndex >= 0 && toIndex < widgetCount)
    .map(([name]) => ({ name, label: t(name) }));

  return (
    <Card padded={false} style={styles.orderRow}>
      <Sortable.Handle style={[styles.handle, disabled && styles.disabled]}>
        <AppIcon name="drag-vertical" size={26} />
      </Sortable.Handle>
      <TouchableRipple
        role="button"
        aria-label={t('editNamed', { title })}
        accessibilityValue={{ text: t('position', { position: index + 1, total: widgetCount }) }}
        accessibilityActions={moveActions}
        onAccessibilityAction={({ nativeEvent }) => onMove(targetIndexes[nativeEvent.actionName])}
        disabled={disabled}
        onPress={onEdit}
        style={styles.orderRowBody}
      >
        <Row gap="md">
          <IconTile icon={WIDGET_ICONS[type]} tone={disabled ? 'neutral' : 'primary'} size={40} />
          <Stack fill>
            <AppText variant="heading">{title}</AppText>
            <AppText variant="caption" color="textSecondary">
              {details.filter(Boolean).join(' · ')}
            </AppText>
          </Stack>
        </Row>
      </TouchableRipple>
      <IconButton
        icon="trash-can-outline"
        label={t('removeNamed', { title })}
        color="error"
        disabled={disabled}
        onPress={onRemove}
      />
    </Card>
  );
}
