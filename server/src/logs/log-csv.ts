import {
  getLocalDate,
  getLocalTime,
  listRunFlags,
  PENDING_PHOTO_LABEL,
  RUN_FLAG_LABELS,
  toDisplayTemperature,
  type LogEntry,
  type TemperatureUnit,
} from '@sidetowel/shared';
import { stringify, type Options } from 'csv-stringify/sync';
import type { AnsweredItem, WithAnsweredItems } from './load-run-items.sql';

const COLUMNS = [
  'Location',
  'Task',
  'Equipment',
  'Due',
  'Submitted',
  'Received',
  'Time zone',
  'Person',
  'Item',
  'Value',
  'Unit',
  'Minimum',
  'Maximum',
  'Out of range',
  'Note',
  'Flags',
  'Correction reason',
  'Run ID',
] as const;

type Cell = string | number | null | undefined;
type CsvRow = Partial<Record<(typeof COLUMNS)[number], Cell>>;

const CSV_OPTIONS: Options = {
  columns: COLUMNS,
  record_delimiter: 'windows',
  // With a CRLF delimiter, a lone line feed in a note would not be quoted.
  quoted_match: /[\r\n]/,
  // Prefixes an apostrophe to text that a spreadsheet would evaluate. Numbers are not affected.
  escape_formulas: true,
};

/** Excel needs the byte-order mark to read the file as UTF-8. */
export const CSV_HEADER = stringify([], { ...CSV_OPTIONS, bom: true, header: true });

function getRunCells(run: LogEntry): CsvRow {
  const formatInstant = (instant: string) =>
    `${getLocalDate(instant, run.timeZone)} ${getLocalTime(instant, run.timeZone)}`;
  return {
    Location: run.locationName,
    Task: run.title,
    Equipment: run.equipmentName,
    Due: formatInstant(run.dueAt),
    Submitted: formatInstant(run.submittedAt),
    Received: formatInstant(run.receivedAt),
    'Time zone': run.timeZone,
    Person: run.authorName,
    Flags: listRunFlags(run)
      .map(flag => RUN_FLAG_LABELS[flag])
      .join(', '),
    'Correction reason': run.reason,
    'Run ID': run.id,
  };
}

function getValueCell({ item, answer }: AnsweredItem, run: LogEntry, unit: TemperatureUnit): Cell {
  const { value, skipReason, attachmentId } = answer;
  if (skipReason != null) return RUN_FLAG_LABELS.skipped;
  if (typeof value === 'number') return toDisplayTemperature(value, unit);
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (item.type === 'photo' && attachmentId) {
    return run.pendingPhotoIds.includes(attachmentId) ? PENDING_PHOTO_LABEL : 'Photo attached';
  }
  return value;
}

function getTemperatureCells({ item, answer }: AnsweredItem, unit: TemperatureUnit): CsvRow {
  if (item.type !== 'temp') return {};
  const convertLimit = (limit: number | null) =>
    limit === null ? null : toDisplayTemperature(limit, unit);
  const outOfRangeText = answer.outOfRange ? 'Yes' : 'No';
  return {
    Unit: `°${unit}`,
    Minimum: convertLimit(item.minTemp),
    Maximum: convertLimit(item.maxTemp),
    'Out of range': typeof answer.value === 'number' ? outOfRangeText : null,
  };
}

function listRunRows(run: WithAnsweredItems<LogEntry>, unit: TemperatureUnit): CsvRow[] {
  const runCells = getRunCells(run);
  // A run of optional items can have no answer, and must still appear.
  if (run.answeredItems.length === 0) return [runCells];
  return run.answeredItems.map(answeredItem => ({
    Item: answeredItem.item.label,
    Value: getValueCell(answeredItem, run, unit),
    Note: answeredItem.answer.skipReason ?? answeredItem.answer.correctiveNote,
    ...getTemperatureCells(answeredItem, unit),
    ...runCells,
  }));
}

/** One row per answer, with temperatures in `unit`. */
export function formatCsvRows(runs: WithAnsweredItems<LogEntry>[], unit: TemperatureUnit): string {
  const rows = runs.flatMap(run => listRunRows(run, unit));
  return stringify(rows, CSV_OPTIONS);
}
