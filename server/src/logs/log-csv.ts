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
import { listAnsweredItems, type AnsweredItem, type ItemsByVersion } from './answered-items';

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
type CsvCells = Partial<Record<(typeof COLUMNS)[number], Cell>>;

const CSV_OPTIONS: Options = {
  record_delimiter: 'windows',
  // Quotes a lone line feed too, which setting `record_delimiter` would turn off.
  quote_record_delimiter: true,
  // Prefixes an apostrophe to text that a spreadsheet would evaluate. Numbers are not affected.
  escape_formulas: true,
};

/** Excel needs the byte-order mark to read the file as UTF-8. */
export const CSV_HEADER = stringify([COLUMNS], { ...CSV_OPTIONS, bom: true });

function formatBoolean(value: boolean): string {
  return value ? 'Yes' : 'No';
}

function getRunCells(run: LogEntry): CsvCells {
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
  if (typeof value === 'boolean') return formatBoolean(value);
  if (item.type === 'photo' && attachmentId) {
    return run.pendingPhotoIds.includes(attachmentId) ? PENDING_PHOTO_LABEL : 'Photo attached';
  }
  return value;
}

function getAnswerCells(
  answeredItem: AnsweredItem,
  run: LogEntry,
  unit: TemperatureUnit,
): CsvCells {
  const { item, answer } = answeredItem;
  const convertLimit = (limit: number | null) =>
    limit === null ? null : toDisplayTemperature(limit, unit);
  return {
    Item: item.label,
    Value: getValueCell(answeredItem, run, unit),
    Unit: item.type === 'temp' ? `°${unit}` : null,
    Minimum: convertLimit(item.minTemp),
    Maximum: convertLimit(item.maxTemp),
    'Out of range': typeof answer.value === 'number' ? formatBoolean(answer.outOfRange) : null,
    Note: answer.skipReason ?? answer.correctiveNote,
  };
}

function listRunRows(
  run: LogEntry,
  answeredItems: AnsweredItem[],
  unit: TemperatureUnit,
): Cell[][] {
  const runCells = getRunCells(run);
  const buildRow = (answerCells: CsvCells) =>
    COLUMNS.map(column => answerCells[column] ?? runCells[column]);
  // A run of optional items can have no answer, and must still appear.
  if (answeredItems.length === 0) return [buildRow({})];
  return answeredItems.map(answeredItem => buildRow(getAnswerCells(answeredItem, run, unit)));
}

/** One row per answer, with temperatures in `unit`. */
export function formatCsvRows(
  runs: LogEntry[],
  itemsByVersion: ItemsByVersion,
  unit: TemperatureUnit,
): string {
  const rows = runs.flatMap(run => listRunRows(run, listAnsweredItems(run, itemsByVersion), unit));
  return stringify(rows, CSV_OPTIONS);
}
