import { groupBy } from '../../../common/collections.js';
import type {
  DateOrder,
  DecimalSeparator,
  FormatQuestion,
  ImportFormats,
} from '../imports.schemas.js';
import type { CellValue } from '../spreadsheet/sheet.js';
import { parseDate } from './dates.js';
import type { NumberParser } from './numbers.js';

// With this separator as the decimal one, "1.250" is 1.25, where most people mean 1,250.
const THREE_DECIMALS: Record<DecimalSeparator, RegExp> = {
  point: /\.\d{3}(?!\d)/,
  comma: /,\d{3}(?!\d)/,
};

/** `formats` is undefined while a question has no answer. */
export type FormatSelection = {
  formats: Required<ImportFormats> | undefined;
  questions: FormatQuestion[];
};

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
function selectFormat<Format extends DateOrder | DecimalSeparator>({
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

export function selectFileFormats(
  cells: { dates: CellValue[]; numbers: CellValue[] },
  answers: ImportFormats,
  numberParser: NumberParser,
): FormatSelection {
  const { format: dateOrder, question: dateQuestion } = selectFormat({
    name: 'dateOrder',
    formats: ['day_first', 'month_first'],
    cells: cells.dates,
    parseCell: parseDate,
    answer: answers.dateOrder,
  });
  const { format: decimalSeparator, question: numberQuestion } = selectFormat({
    name: 'decimalSeparator',
    formats: ['point', 'comma'],
    cells: cells.numbers,
    parseCell: (cell, separator) => numberParser.parseDecimal(cell, separator),
    parseExample: (cell, separator) => numberParser.parseAmount(cell, separator),
    isUnusualReading: (text, separator) => THREE_DECIMALS[separator].test(text),
    answer: answers.decimalSeparator,
  });
  return {
    formats: dateOrder && decimalSeparator && { dateOrder, decimalSeparator },
    questions: [dateQuestion, numberQuestion].filter(question => question !== undefined),
  };
}
