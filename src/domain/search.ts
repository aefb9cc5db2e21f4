const COMBINING_MARKS = /[\u0300-\u036f]/g;

function normalizeText(text: string): string {
  return text.normalize('NFD').replace(COMBINING_MARKS, '').toLowerCase().trim();
}

/** Whether `fields` contain `searchText`, ignoring case and accents. */
export function matchesSearch(searchText: string, ...fields: string[]): boolean {
  return normalizeText(fields.join(' ')).includes(normalizeText(searchText));
}
