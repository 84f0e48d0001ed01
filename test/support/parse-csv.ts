import Papa from 'papaparse';

/** Returns the rows keyed by header. The parser shares no code with the server's CSV writer. */
export function parseCsv(bytes) {
  const { data, errors } = Papa.parse(bytes.toString(), { header: true, skipEmptyLines: true });
  if (errors.length > 0) throw new Error(`Invalid CSV: ${JSON.stringify(errors)}`);
  return data;
}
