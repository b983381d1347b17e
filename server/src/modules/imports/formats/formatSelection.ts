import type { DateOrder, DecimalSeparator, FormatQuestion } from '../imports.schemas.js';
import type { Cell } from '../spreadsheet/sheet.js';

type CellParser<Format> = (cell: Cell, format: Format) => string | null;

type FormatCandidates<Format> = {
  name: FormatQuestion['name'];
  formats: [Format, Format];
  cells: Cell[];
  parseCell: CellParser<Format>;
  /** Gives the value that the question shows for its example. The default is `parseCell`. */
  parseExample?: CellParser<Format>;
  answer: Format | undefined;
};

/**
 * Selects one format for a whole file: the one in which more of its cells are valid. When the counts
 * are equal and the formats give different values, the manager is asked, and `format` is the answer.
 */
export function selectFormat<Format extends DateOrder | DecimalSeparator>({
  name,
  formats,
  cells,
  parseCell,
  parseExample = parseCell,
  answer,
}: FormatCandidates<Format>): { format: Format | undefined; question?: FormatQuestion } {
  const [firstFormat, secondFormat] = formats;
  const differingCells = cells.filter(
    cell => parseCell(cell, firstFormat) !== parseCell(cell, secondFormat),
  );
  const countValidCells = (format: Format): number =>
    differingCells.filter(cell => parseCell(cell, format) !== null).length;
  const countDifference = countValidCells(firstFormat) - countValidCells(secondFormat);

  const [example] = differingCells;
  if (example === undefined || countDifference !== 0) {
    return { format: countDifference >= 0 ? firstFormat : secondFormat };
  }
  const options = formats.map(format => ({ format, exampleValue: parseExample(example, format) }));
  return { format: answer, question: { name, example: String(example), options, answer } };
}
