/** What makes a spreadsheet run a cell, after any apostrophes that a name may start with. */
const FORMULA = /^'*[=+\-@＝＋－＠]/;

/** A leading apostrophe makes a spreadsheet show the text as it is. */
export function guardText(text: string): string {
  return FORMULA.test(text) ? `'${text}` : text;
}

export function unguardText(cell: string): string {
  return cell.startsWith("'") && FORMULA.test(cell) ? cell.slice(1) : cell;
}
