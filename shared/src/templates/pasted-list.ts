const LINE_BREAK_PATTERN = /[\n\r\v\f\u2028\u2029]/;
const ZERO_WIDTH_PATTERN = /[\u200b\ufeff]/g;
const DIVIDER_PATTERN = /^[-–—_=.\s]*$/;

/** Each matches a list marker at the start of a line, but not a number that belongs to the label. */
const MARKER_PATTERNS = [
  // Bullets, arrows, boxes and check marks. Word pastes its own from the private use area.
  /^[*>·•‣⁃→\u25a0-\u25ff\u2610-\u2612\u2705\u2713\u2714\u274f-\u2752\u2794-\u27be\u2b1c\uf000-\uf0ff]\ufe0f?/,
  // A dash or a plus, but not the sign of "-10 °F".
  /^[-–—+](?!\d)/,
  // "[ ]", "[x]", "( )" and a blank for initials.
  /^(\[\s*x?\s*\]|\(\s*\)|_+)/i,
  // "1.", "1.2.", "1)", "(1)" and "1.-", but not "1.5 oz".
  /^\(?\d{1,3}(\.\d{1,2})*(\.?\)|\.(?!\d))-?/,
  // "1 - Sweep" and "1: Sweep", but not "33 - 41 °F" or "10:00".
  /^\d{1,3}(:\s|\s*[-–—]\s+(?=[^\d\s]))/,
  // "#1", a spreadsheet's number column, and Word's second-level "o".
  /^(#\d{1,3}[.:]?\s|\d{1,3}(\.\d{1,2})*\t|o\t)/,
  // "a)", "(A)", "a. sweep" and "A. Sweep", but not "E. coli".
  /^(\(?[a-zA-Z]\)|[a-z]\.\s|[A-Z]\.\s+(?=[^a-z\s]))/,
];

function removeListMarkers(line: string): string {
  let label = line.trim();
  let previousLabel;
  // Markers nest, as in "- [ ] 1. Sweep".
  do {
    previousLabel = label;
    for (const pattern of MARKER_PATTERNS) label = label.replace(pattern, '').trimStart();
  } while (label !== previousLabel);
  return label;
}

/** Returns one item label per line of `text`, without bullets, numbering, dividers or blank lines. */
export function parsePastedList(text: string): string[] {
  return text
    .replace(ZERO_WIDTH_PATTERN, '')
    .split(LINE_BREAK_PATTERN)
    .map(line => removeListMarkers(line).replace(/\s+/g, ' '))
    .filter(label => !DIVIDER_PATTERN.test(label));
}
