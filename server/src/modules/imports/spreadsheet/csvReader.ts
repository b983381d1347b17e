import { CsvError, parse, type Options } from 'csv-parse/sync';
import { compareHeaders, findHeader } from '../columns/header.js';
import type { Layout } from '../columns/layout.js';
import {
  CSV_MAX_COLUMN_COUNT,
  CSV_ROW_MAX_LENGTH,
  HEADER_SEARCH_ROW_COUNT,
  SHEET_MAX_ROW_COUNT,
} from '../imports.limits.js';
import { ImportFileError, normalizeText, TooManyRowsError, type Sheet } from './sheet.js';

const DELIMITERS = [',', ';', '\t', '|'];
// Excel reads a first line such as "sep=;" as a setting, and does not number it as a row.
const DELIMITER_DECLARATION = /^"?sep=."?(\r\n|\r|\n)/i;
// Excel saves formatted but empty rows, up to a million. The lookbehind keeps the search linear.
const TRAILING_EMPTY_CELLS = /(?<![\s,;])[\s,;]+$/;

const PARSE_OPTIONS = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  trim: true,
  ignore_last_delimiters: CSV_MAX_COLUMN_COUNT,
  max_record_size: CSV_ROW_MAX_LENGTH,
  to: SHEET_MAX_ROW_COUNT + 1,
} satisfies Options;

/** Returns the delimiter that splits one of the first lines into the best header. */
function findDelimiter(text: string, layout: Layout): string {
  const lines = text.slice(0, CSV_ROW_MAX_LENGTH).split(/\r\n|\r|\n/, HEADER_SEARCH_ROW_COUNT);
  const candidates = DELIMITERS.map(delimiter => {
    const rows = lines.map(line => line.split(delimiter));
    return { delimiter, header: findHeader(rows, layout) };
  });
  return candidates.reduce((best, next) =>
    compareHeaders(next.header, best.header) < 0 ? next : best,
  ).delimiter;
}

function parseRecords(text: string, delimiter: string): string[][] {
  try {
    return parse(text, { ...PARSE_OPTIONS, delimiter });
  } catch (error) {
    if (error instanceof CsvError) {
      const rowNumber = Number(error.records) + 1;
      throw new ImportFileError('import_invalid_csv', `Row ${rowNumber}: ${error.code}`, {
        rowNumber,
      });
    }
    throw error;
  }
}

export function readCsv(fileText: string, layout: Layout): Sheet {
  const text = fileText.replace(DELIMITER_DECLARATION, '').replace(TRAILING_EMPTY_CELLS, '');
  const records = parseRecords(text, findDelimiter(text, layout));
  if (records.length > SHEET_MAX_ROW_COUNT) {
    throw new TooManyRowsError();
  }
  const [previousRecord = [], lastRecord = []] = records.slice(-2);
  return {
    name: '',
    rows: records.map(record => record.map(normalizeText)),
    isLastRowIncomplete: fileText.endsWith(text) && lastRecord.length < previousRecord.length,
  };
}
