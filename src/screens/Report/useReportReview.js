import { useTranslation } from 'react-i18next';
import { useRuntime } from '@context/RuntimeContext';
import { getPointName, getTerminalName } from '@domain/points';
import { useDialogs } from '@hooks/useDialogs';
import { useSessionCommands } from '@hooks/useSessionCommands';
import { captureReport } from '@operations/captureReport';
import { useReportText } from './useReportText';

function hasNewChannel(rows, acceptedRows = []) {
  return rows.some(({ point }) => !acceptedRows.some((row) => row.point.channel === point.channel));
}

function createDialogItem({ point }, description, detail) {
  const parts = [point.label && getTerminalName(point), description];
  return { title: getPointName(point), description: parts.filter(Boolean).join(' · '), detail };
}

/**
 * Returns `reviewReport(options)`, which asks about forced outputs and unmarked device faults, and
 * resolves to the report to export, or to null when the user cancels.
 */
export function useReportReview(deviceId) {
  const { t } = useTranslation('report');
  const runtime = useRuntime();
  const { askQuestion, askConfirmation } = useDialogs();
  const { releaseAll } = useSessionCommands();
  const text = useReportText();

  /** Resolves to 'release', 'export' or null. */
  function askAboutForces(rows, format) {
    const forces = rows.map(({ force }) => force);
    const isConfirmed = forces.every(({ state }) => state === 'confirmed');
    const messages = [
      t('forced.message'),
      forces.some(({ isOwn }) => !isOwn) && t('forced.foreignMessage'),
      format === 'csv' && t('forced.csvMessage'),
    ];
    const releaseAction = {
      value: 'release',
      label: t('forced.releaseAndExport'),
      icon: 'backup-restore',
    };
    return askQuestion({
      icon: 'hand-back-right',
      tone: 'warning',
      title: t(isConfirmed ? 'forced.title' : 'forced.unknownTitle', { count: rows.length }),
      message: messages.filter(Boolean).join(' '),
      items: rows.map((row) =>
        createDialogItem(row, text.describeForce(row.force), text.formatForcedValue(row)),
      ),
      actions: [
        ...(forces.some(({ isOwn }) => isOwn) ? [releaseAction] : []),
        { value: 'export', label: t('exportAnyway'), variant: 'outlined' },
        { value: null, label: t('common:cancel'), variant: 'text' },
      ],
    });
  }

  function askAboutFaults(rows) {
    return askConfirmation({
      icon: 'alert',
      tone: 'error',
      title: t('faults.title', { count: rows.length }),
      message: t('faults.message'),
      items: rows.map((row) =>
        createDialogItem(
          row,
          `${text.formatReading(row)} · ${text.formatStatus(row.point.status)}`,
        ),
      ),
      confirmLabel: t('exportAnyway'),
      variant: 'tonal',
    });
  }

  /** A question can stay open for minutes, so the module is read again after each answer. */
  async function reviewReport(options, acceptedRows = {}) {
    const report = await captureReport(runtime, deviceId, options);
    const { forcedRows, unmarkedFaultRows } = report;

    if (hasNewChannel(forcedRows, acceptedRows.forcedRows)) {
      const answer = await askAboutForces(forcedRows, options.format);
      if (answer === 'export') return reviewReport(options, { ...acceptedRows, forcedRows });
      const isReleased = answer === 'release' && (await releaseAll(deviceId));
      return isReleased ? reviewReport(options, acceptedRows) : null;
    }
    if (hasNewChannel(unmarkedFaultRows, acceptedRows.unmarkedFaultRows)) {
      const isAccepted = await askAboutFaults(unmarkedFaultRows);
      return isAccepted ? reviewReport(options, { ...acceptedRows, unmarkedFaultRows }) : null;
    }
    return report;
  }

  return reviewReport;
}
