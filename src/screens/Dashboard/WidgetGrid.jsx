import { useTranslation } from 'react-i18next';
import { AppText } from '@components/atoms/AppText';
import { Row } from '@components/atoms/Row';
import { Stack } from '@components/atoms/Stack';
import { arrangeWidgets } from '@domain/widgetLayout';
import { useWidgetReadings } from '@hooks/useWidgetReadings';
import { describeElapsedTime } from '@i18n/describeElapsedTime';
import { WidgetCard } from './WidgetCard';

/** `readTime` is 0 before the first reading. */
function describeLastRefresh(t, readTime, now) {
  if (readTime === 0) return t('notUpdated');
  const seconds = Math.floor((now - readTime) / 1_000);
  if (seconds >= 1 && seconds < 60) return t('updatedSecondsAgo', { seconds });
  return t('updated', { elapsed: describeElapsedTime(t, now - readTime) });
}

export function WidgetGrid({ deviceId, widgets }) {
  const { t } = useTranslation('dashboard');
  const { now, getReading } = useWidgetReadings(deviceId);
  const readTimes = widgets.map((widget) => getReading(widget).samples.at(-1)?.time ?? 0);

  return (
    <>
      {arrangeWidgets(widgets).map((columns) => (
        <Row key={columns[0][0].id} gap="md" align="stretch">
          {columns.map((column) => (
            <Stack key={column[0].id} fill gap="md">
              {column.map((widget) => (
                <WidgetCard key={widget.id} widget={widget} {...getReading(widget)} />
              ))}
            </Stack>
          ))}
        </Row>
      ))}
      <AppText variant="caption" color="textSecondary" align="center">
        {describeLastRefresh(t, Math.max(...readTimes), now)}
      </AppText>
    </>
  );
}
