import { stringify } from "csv-stringify/sync";

/** Formats `rows` for a spreadsheet: the byte order mark selects UTF-8, and no cell is read as a formula. */
export function formatCsv<Row extends object>(rows: Row[], columns: (keyof Row & string)[]): string {
  return stringify(rows, {
    columns,
    header: true,
    bom: true,
    escape_formulas: true,
    quoted_string: true,
    cast: { date: (date) => date.toISOString() },
  });
}
