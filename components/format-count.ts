// One instance, because `toLocaleString` builds a new formatter on every call in Hermes.
const COUNT_FORMAT = new Intl.NumberFormat('en-US');

/** 1234 becomes "1,234". */
export function formatCount(count: number): string {
  return COUNT_FORMAT.format(count);
}
