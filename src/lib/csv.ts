// Excel reads a file without a byte order mark in the system's legacy encoding.
const BYTE_ORDER_MARK = '\ufeff';
// Some spreadsheets skip leading whitespace, and Japanese ones accept full-width operators.
const FORMULA_START = /^(?:[\t\r\n]|\s*[=+\-@＝＋－＠])/;
// The semicolon and the tab are delimiters in some locales and import dialogs.
const REQUIRES_QUOTES = /[",;\t\r\n]/;

function formatCell(cell: string): string {
  const text = FORMULA_START.test(cell) ? `'${cell}` : cell;
  return REQUIRES_QUOTES.test(text) ? `"${text.replace(/"/g, '""')}"` : text;
}

/** Serializes `rows` as RFC 4180 CSV. A cell that would run as a formula gets an apostrophe. */
export function createCsv(rows: string[][]): string {
  return BYTE_ORDER_MARK + rows.map((row) => `${row.map(formatCell).join(',')}\r\n`).join('');
}
