/** Folds case, accents, dots and spacing, so that "St. Louis " equals "st louis". */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f.]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}

/** True when every word of `query` occurs in `text`. */
export function matchesSearch(text: string, query: string): boolean {
  const normalizedText = normalizeSearchText(text);
  return normalizeSearchText(query)
    .split(' ')
    .every(word => normalizedText.includes(word));
}
