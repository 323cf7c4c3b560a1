/** The plain text in which apps exchange cells through the clipboard. */

export function formatDelimitedText(rows: string[][]): string {
  const quoteField = (field: string): string =>
    /[\t\n\r]|^"/.test(field) ? `"${field.replaceAll('"', '""')}"` : field;
  return rows.map((fields) => fields.map(quoteField).join('\t')).join('\n');
}

/**
 * Splits pasted text into rows of fields. Unlike in a CSV parser, a quote that does not enclose a
 * whole field is plain text, because Excel copies `"Faust" lesen` without escaping it.
 */
export function parseDelimitedText(input: string): string[][] {
  const text = input
    .replace(/^\uFEFF/, '')
    .replace(/\r\n?/g, '\n')
    .replace(/\n$/, '');
  const delimiter = detectDelimiter(text);
  const fieldEnd = `(${delimiter}|\n|$)`;
  const fieldPattern = new RegExp(`(?:"((?:[^"]|"")*)"|([^${delimiter}\n]*))${fieldEnd}`, 'gy');
  const rows: string[][] = [[]];
  for (const [, quoted, plain = '', end] of text.matchAll(fieldPattern)) {
    rows.at(-1)?.push(quoted?.replaceAll('""', '"') ?? plain);
    if (end === '') break;
    if (end === '\n') rows.push([]);
  }
  return rows;
}

/** Spreadsheets copy tabs. Text from a CSV file has one delimiter in most of its lines. */
function detectDelimiter(text: string): string {
  if (text.includes('\t')) return '\t';
  const lines = text
    .replace(/"[^"]*"/g, 'x')
    .split('\n')
    .filter((line) => line.trim());
  const isCommon = (pattern: RegExp): boolean => {
    const count = lines.filter((line) => pattern.test(line) && !line.startsWith('=')).length;
    return count >= 2 && count > lines.length / 2;
  };
  if (isCommon(/;/)) return ';';
  // In "Müller, Anna" and "1,5 kg" the comma belongs to the value.
  return isCommon(/[^\d\s],\S|,[^\d\s]|,\S*,/) ? ',' : '\t';
}
