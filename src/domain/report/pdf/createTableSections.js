import { getPointName, getTerminalName, isAnalog } from '@domain/points';
import { groupRowsByKind } from '@domain/report/buildReport';
import { createTableSection, createTextSection, getCellWidth, NO_VALUE } from './blocks';
import { LAYOUT } from './pageStyles';

const MAX_COEFFICIENT_WIDTH = 130;
const MAX_UNIT_WIDTH = 70;

/** The forced outputs, the device faults and one table per kind of point. */
export function createTableSections(report, { t, formatter, text }) {
  function createColumn(name, width, getText, options) {
    return { label: t(`report:columns.${name}`), width, getText, ...options };
  }

  /** Widens `column` up to `maxWidth`, so that a number or a unit is not split across lines. */
  function fitColumn(column, maxWidth) {
    const cellWidths = report.rows
      .filter(({ point }) => isAnalog(point))
      .map((row) => getCellWidth(column.getText(row)));
    return { ...column, width: Math.min(maxWidth, Math.max(column.width, ...cellWidths)) };
  }

  /** Puts channel, terminal and label before `otherColumns`. The label takes the free width. */
  function prependPointColumns(otherColumns) {
    const channel = createColumn('channel', 52, ({ point }) => String(point.channel));
    const terminal = createColumn('terminal', 56, ({ point }) => getTerminalName(point));
    const usedWidth = [channel, terminal, ...otherColumns].reduce(
      (sum, { width }) => sum + width,
      0,
    );
    const label = createColumn('label', LAYOUT.pageWidth - usedWidth, ({ point }) =>
      getPointName(point),
    );
    return [channel, terminal, label, ...otherColumns];
  }

  function formatValueCell(row) {
    const value = text.formatReading(row) || NO_VALUE;
    return row.force ? `${value}\n${text.formatForceState(row.force)}` : value;
  }

  const getFaultClassName = ({ reading }) => reading?.fault && 'fault';
  const getForceClassName = ({ force }) => force && 'forced';

  const statusColumn = createColumn('status', 82, ({ point }) => text.formatStatus(point.status), {
    className: 'strong',
    getClassName: ({ point }) => point.status,
  });
  const valueColumn = createColumn('value', 94, formatValueCell, {
    className: 'numeric strong',
    getClassName: getFaultClassName,
  });
  const unitColumn = fitColumn(
    createColumn('unit', 48, ({ point }) => point.unit),
    MAX_UNIT_WIDTH,
  );
  const coefficientColumns = ['coefA', 'coefB'].map((name) =>
    fitColumn(
      createColumn(name, 82, ({ point }) => formatter.formatNumber(point[name]), {
        className: 'numeric',
      }),
      MAX_COEFFICIENT_WIDTH,
    ),
  );
  const analogColumns = [...coefficientColumns, valueColumn, unitColumn, statusColumn];
  // The blank column keeps the values of all tables aligned.
  const digitalColumns = [
    valueColumn,
    { ...unitColumn, label: '', getText: () => '' },
    statusColumn,
  ];

  function createFindingSection(name, rows, columns, getRowClassName) {
    const title = t(`report:pdf.${name}`);
    if (rows.length === 0) {
      return createTextSection(title, t(`report:pdf.${report.isLive ? 'none' : 'noneKnown'}`));
    }
    return createTableSection({
      title,
      rows,
      getRowClassName,
      columns: prependPointColumns(columns),
    });
  }

  function createKindSection({ kind, rows }) {
    return createTableSection({
      title: text.formatKind(kind),
      rows,
      getRowClassName: getForceClassName,
      columns: prependPointColumns(isAnalog({ kind }) ? analogColumns : digitalColumns),
    });
  }

  const forceColumns = [
    createColumn('forcedValue', 130, text.formatForcedValue, { className: 'strong' }),
    createColumn('force', 264, ({ force }) => text.describeForce(force)),
  ];
  const faultColumns = [
    createColumn('fault', 148, text.formatReading, {
      className: 'strong',
      getClassName: getFaultClassName,
    }),
    statusColumn,
  ];

  return [
    createFindingSection('forcedOutputs', report.forcedRows, forceColumns, getForceClassName),
    createFindingSection('deviceFaults', report.faultRows, faultColumns),
    ...groupRowsByKind(report.rows).map(createKindSection),
  ];
}
