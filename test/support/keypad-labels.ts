const KEY_LABELS = { '-': 'Minus', '.': 'Decimal point' };

/** The accessible name of the keypad button that types `character`. */
export const getKeyLabel = character => KEY_LABELS[character] ?? character;
