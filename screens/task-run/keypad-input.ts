export const MINUS = '−';

export type KeypadKey = `${number}` | '.' | typeof MINUS | 'backspace';

/** Three digits and one decimal cover the whole supported range. */
const PARTIAL_READING_PATTERN = /^[-−]?\d{0,3}(\.\d?)?$/;

/** The text after pressing `key`. A key that cannot lead to a valid reading is ignored. */
export function applyKeypadKey(text: string, key: KeypadKey): string {
  if (key === 'backspace') return text.slice(0, -1);
  if (key === MINUS) return /^[-−]/.test(text) ? text.slice(1) : MINUS + text;
  const nextText = key === '.' && !/\d/.test(text) ? `${text}0.` : text + key;
  return PARTIAL_READING_PATTERN.test(nextText) ? nextText : text;
}
