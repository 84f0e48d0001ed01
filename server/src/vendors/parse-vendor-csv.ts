import {
  normalizeSearchText,
  toFieldErrors,
  vendorFieldsSchema,
  type VendorFields,
} from '@sidetowel/shared';
import { parse } from 'csv-parse/sync';

/** Spreadsheets choose the delimiter by locale and by export format. */
const DELIMITERS = [',', ';', '\t', '|'];

const HEADER_PATTERNS: Record<keyof VendorFields, RegExp> = {
  name: /^((vendor|company|business)[ _]?name|name|vendor|company)$/,
  category: /^(service[ _]?)?category$/,
  city: /^city$/,
  phone: /^(tele)?phone([ _]?number)?$/,
};

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new Error('The file is not UTF-8 text. Save it as "CSV UTF-8".');
  }
}

function findField(heading: string): string | undefined {
  const normalizedHeading = normalizeSearchText(heading.replaceAll('"', ''));
  return Object.entries(HEADER_PATTERNS).find(([, pattern]) =>
    pattern.test(normalizedHeading),
  )?.[0];
}

/** The header is the first line that names every field, so title lines above it are skipped. */
function findHeader(lines: string[]): { lineIndex: number; delimiter: string } {
  const requiredFields = Object.keys(HEADER_PATTERNS);
  for (const [lineIndex, line] of lines.entries()) {
    for (const delimiter of DELIMITERS) {
      const fields = line.split(delimiter).map(findField);
      if (requiredFields.every(field => fields.includes(field))) return { lineIndex, delimiter };
    }
  }
  throw new Error(`No header row has the columns ${requiredFields.join(', ')}.`);
}

function parseRows(text: string, delimiter: string): string[][] {
  const rows = parse(text, {
    delimiter,
    relax_column_count: true,
    relax_quotes: true,
    ltrim: true,
  });
  return rows.map(cells => cells.map(cell => cell.normalize().replace(/\s+/g, ' ').trim()));
}

/** Returns the vendor, or one message for each invalid cell. */
function parseVendor(cells: string[], fields: (string | undefined)[]): VendorFields | string[] {
  if (cells.slice(fields.length).some(Boolean)) {
    return [
      'It has more cells than the header. Put quotes around a value that contains the delimiter',
    ];
  }
  const values = Object.fromEntries(
    fields.flatMap((field, index) => (field ? [[field, cells[index] ?? '']] : [])),
  );
  const result = vendorFieldsSchema.safeParse(values);
  if (result.success) return result.data;
  return Object.entries(toFieldErrors(result.error.issues)).map(
    ([field, message]) => `${field} "${values[field]}": ${message}`,
  );
}

/** Throws an error that names every invalid row, numbered as in a spreadsheet. */
export function parseVendorCsv(bytes: Uint8Array): VendorFields[] {
  const lines = decodeText(bytes).split(/\r\n?|\n/);
  const { lineIndex, delimiter } = findHeader(lines);
  // Title lines are blanked rather than dropped, which keeps the row numbers.
  const rows = parseRows(lines.fill('', 0, lineIndex).join('\n'), delimiter);
  const headings = rows[lineIndex] ?? [];
  const fields = headings.map(findField);
  const repeatedField = fields.find((field, index) => field && fields.indexOf(field) !== index);
  if (repeatedField)
    throw new Error(`Row ${lineIndex + 1}: The header has more than one ${repeatedField} column.`);

  const vendors: VendorFields[] = [];
  const errors: string[] = [];
  for (const [index, cells] of rows.entries()) {
    const isHeader = cells.join() === headings.join();
    if (isHeader || !cells.some(Boolean)) continue;
    const result = parseVendor(cells, fields);
    if (Array.isArray(result))
      errors.push(...result.map(message => `Row ${index + 1}: ${message}.`));
    else vendors.push(result);
  }
  if (errors.length > 0) throw new Error(errors.join('\n'));
  return vendors;
}
