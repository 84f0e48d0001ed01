import {
  formatTemperatureValue,
  parseTemperature,
  type FieldErrors,
  type ParsedTemperature,
  type TemperatureUnit,
  type TemplateItem,
} from '@sidetowel/shared';

const LIMIT_NAMES = ['minTemp', 'maxTemp'] as const;
export type LimitName = (typeof LIMIT_NAMES)[number];

interface ItemValues extends Omit<TemplateItem, LimitName> {
  unit: TemperatureUnit;
  /** The limits as typed, in `unit`. */
  minTemp: string;
  maxTemp: string;
  /** The limits before the edit, in °F. */
  storedLimits: Pick<TemplateItem, LimitName>;
  /** The item's one-based position, as typed. */
  position: string;
}

export function createBlankItem(id: string): TemplateItem {
  return { id, label: '', type: 'check', minTemp: null, maxTemp: null, required: true };
}

function formatLimit(fahrenheit: number | null, unit: TemperatureUnit): string {
  return fahrenheit === null ? '' : formatTemperatureValue(fahrenheit, unit);
}

export function toItemValues(item: TemplateItem, index: number, unit: TemperatureUnit): ItemValues {
  const { minTemp, maxTemp } = item;
  return {
    ...item,
    unit,
    minTemp: formatLimit(minTemp, unit),
    maxTemp: formatLimit(maxTemp, unit),
    storedLimits: { minTemp, maxTemp },
    position: String(index + 1),
  };
}

function parseLimit(values: ItemValues, name: LimitName): ParsedTemperature {
  if (values.type !== 'temp') return { kind: 'blank' };
  const { unit, storedLimits } = values;
  const storedLimit = storedLimits[name];
  // The displayed value is rounded, so an untouched limit is never converted back.
  if (storedLimit !== null && values[name] === formatLimit(storedLimit, unit)) {
    return { kind: 'valid', fahrenheit: storedLimit };
  }
  return parseTemperature(values[name], unit, storedLimits);
}

function readLimit(values: ItemValues, name: LimitName): number | null {
  const parsed = parseLimit(values, name);
  return parsed.kind === 'valid' ? parsed.fahrenheit : null;
}

export function toTemplateItem(values: ItemValues): TemplateItem {
  return {
    id: values.id,
    label: values.label.trim(),
    type: values.type,
    minTemp: readLimit(values, 'minTemp'),
    maxTemp: readLimit(values, 'maxTemp'),
    required: values.required,
  };
}

/** Errors in the typed numbers. The item's schema checks everything else. */
export function findItemErrors(values: ItemValues, itemCount: number): FieldErrors {
  const errors: FieldErrors = {};
  for (const name of LIMIT_NAMES) {
    const parsed = parseLimit(values, name);
    if (parsed.kind === 'invalid') errors[name] = parsed.message;
  }
  const position = Number(values.position);
  if (!Number.isInteger(position) || position < 1 || position > itemCount) {
    errors.position = `Use a whole number from 1 to ${itemCount}`;
  }
  return errors;
}

/** Puts `item` at `index`, replacing the item that has the same id. */
export function upsertItem(
  items: TemplateItem[],
  item: TemplateItem,
  index: number,
): TemplateItem[] {
  const otherItems = items.filter(other => other.id !== item.id);
  return [...otherItems.slice(0, index), item, ...otherItems.slice(index)];
}
