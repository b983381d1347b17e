import { groupBy } from '../../../common/collections.js';
import type { DateOrder, DecimalSeparator, FormatQuestion } from '../imports.schemas.js';
import type { CellValue } from '../spreadsheet/sheet.js';

type CellParser<Format> = (cell: CellValue, format: Format) => string | null;

type FormatCandidates<Format> = {
  name: FormatQuestion['name'];
  formats: [Format, Format];
  cells: CellValue[];
  parseCell: CellParser<Format>;
  /** Gives the value that the question shows for its example. The default is `parseCell`. */
  parseExample?: CellParser<Format>;
  /** For a cell that is valid in both formats: true when few people would mean it in `format`. */
  isUnusualReading?: (text: string, format: Format) => boolean;
  answer: Format | undefined;
};

/**
 * Selects one format for a whole file: the one in which more of its cells are valid. The manager is
 * asked, and `format` is the answer, when the counts are equal or a cell's reading would be unusual.
 */
export function selectFormat<Format extends DateOrder | DecimalSeparator>({
  name,
  formats,
  cells,
  parseCell,
  parseExample = parseCell,
  isUnusualReading,
  answer,
}: FormatCandidates<Format>): { format: Format | undefined; question?: FormatQuestion } {
  const [firstFormat, secondFormat] = formats;
  const isValid = (text: string, format: Format): boolean => parseCell(text, format) !== null;
  // A typed number has no format. Each distinct text is parsed once, because most rows repeat one.
  const cellsByText = groupBy(
    cells.filter(cell => typeof cell === 'string'),
    text => text,
  );
  const differingTexts = [...cellsByText.keys()].filter(
    text => parseCell(text, firstFormat) !== parseCell(text, secondFormat),
  );
  const countValidCells = (format: Format): number =>
    differingTexts.filter(text => isValid(text, format)).flatMap(text => cellsByText.get(text))
      .length;
  const countDifference = countValidCells(firstFormat) - countValidCells(secondFormat);
  const likelyFormat = countDifference >= 0 ? firstFormat : secondFormat;

  const example =
    countDifference === 0
      ? differingTexts[0]
      : differingTexts
          .filter(text => isUnusualReading?.(text, likelyFormat))
          .find(text => formats.every(format => isValid(text, format)));
  if (example === undefined) {
    return { format: likelyFormat };
  }
  const options = formats.map(format => {
    const exampleValue = parseExample(example, format);
    const exactValue = exampleValue === null ? parseCell(example, format) : null;
    return { format, exampleValue, exactValue: exactValue ?? undefined };
  });
  return { format: answer, question: { name, example, options, answer } };
}
