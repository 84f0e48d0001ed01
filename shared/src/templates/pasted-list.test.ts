import fc from 'fast-check';
import { parsePastedList } from './pasted-list';

const MARKERS = [
  '- ',
  '– ',
  '* ',
  '•\t',
  '● ',
  '☐ ',
  '✔️ ',
  '\uf0b7\t',
  'o\t',
  '[ ] ',
  '- [x] ',
  '( ) ',
  '____ ',
  '1. ',
  '12) ',
  '(3) ',
  '4.- ',
  '6: ',
  '7\t',
  '#8 ',
  '2.1. ',
  'a) ',
  'b. ',
  '1. [ ] ',
];

/** These can also be the start of a label, so what follows them decides. */
const AMBIGUOUS_MARKERS = ['-', '1.', '5 - ', 'A. '];

const LABELS = [
  'Sweep the line',
  '3 compartment sink is drained',
  '3-compartment sink is drained',
  '1.5 oz of sanitizer per gallon',
  '10:00 line check is signed',
  '33 - 41 °F in the walk-in',
  'E. coli log is filed',
  'A/C is off',
  '¿ESTÁ LIMPIO EL BAÑO?',
  'o tirar la comida',
  '(Optional) polish the rail',
  '清洁冰箱',
  'LIMPIAR Y DESINFECTAR LA PLANCHA, '.repeat(11) + 'Y APAGARLA.',
];

describe('parsePastedList', () => {
  it.each([...MARKERS, ...AMBIGUOUS_MARKERS])('drops the marker %j', marker => {
    expect(parsePastedList(`${marker}Sweep`)).toEqual(['Sweep']);
  });

  it.each([...LABELS, '-10 °F in the freezer'])('keeps label %# as it is', label => {
    expect(parsePastedList(label)).toEqual([label]);
  });

  it('drops blank lines, dividers and markers without text', () => {
    expect(parsePastedList('\n  \nSweep\n-----\n=====\n•\n3.\n\u200b\nMop\n')).toEqual([
      'Sweep',
      'Mop',
    ]);
  });

  it('joins the cells of a spreadsheet row with a space', () => {
    expect(parsePastedList('1\tGrill\tScrape\u00a0and oil\t\t')).toEqual(['Grill Scrape and oil']);
  });

  it('recovers the labels from any mix of markers, indents and line breaks', () => {
    const lineArbitrary = fc.record({
      indent: fc.constantFrom('', '  ', '\t'),
      marker: fc.constantFrom('', ...MARKERS),
      label: fc.constantFrom(...LABELS),
      lineBreak: fc.constantFrom('\n', '\r\n', '\r', ' \n\n', '\u2028'),
    });
    fc.assert(
      fc.property(fc.array(lineArbitrary, { maxLength: 40 }), lines => {
        const text = lines
          .map(line => line.indent + line.marker + line.label + line.lineBreak)
          .join('');
        expect(parsePastedList(text)).toEqual(lines.map(line => line.label));
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});
