import { parseVendorCsv } from './parse-vendor-csv';

const HEADER = 'name,category,city,phone';
const ROW = '"Café Cold, Inc.",Refrigeration,Chicago,(312) 555-0142';
const VENDOR = {
  name: 'Café Cold, Inc.',
  category: 'Refrigeration',
  city: 'Chicago',
  phone: '+13125550142',
};

const parseText = text => parseVendorCsv(Buffer.from(text));

test.each([
  ['a byte-order mark and CRLF', `\ufeff${HEADER}\r\n${ROW}\r\n`],
  [
    'semicolons',
    'sep=;\nname;category;city;phone\nCafé Cold, Inc.;Refrigeration;Chicago;3125550142',
  ],
  ['tabs', 'name\tcategory\tcity\tphone\nCafé Cold, Inc.\tRefrigeration\tChicago\t13125550142'],
  [
    'tabs around an empty cell',
    'name\tnotes\tcategory\tcity\tphone\nCafé Cold, Inc.\t\tRefrigeration\tChicago\t13125550142',
  ],
  ['a title and empty rows', `"Approved" vendors,,,\n\n${HEADER}\n,,,\n${ROW}\n\n`],
  ['a repeated header', `${HEADER}\n${ROW}\n${HEADER}`],
  ['decomposed accents', `${HEADER}\n${ROW}`.normalize('NFD')],
  [
    'reordered, renamed and extra columns',
    'Phone Number, Notes, CITY, Category, Vendor Name\n312.555.0142, 24 h, Chicago , REFRIGERATION, "Café Cold, Inc."',
  ],
])('reads a file with %s', (_, text) => {
  expect(parseText(text)).toEqual([VENDOR]);
});

test('names every invalid row by its spreadsheet number', () => {
  const lines = [
    'Vendors',
    HEADER,
    '"Two\nlines",HVAC,Chicago,555-0142',
    '',
    ROW,
    'Ace,HVAC,,3125550142',
  ];
  expect(() => parseText(lines.join('\n'))).toThrow(
    /^Row 3: phone "555-0142": Enter a full number.*\nRow 6: city "": Enter the city\.$/,
  );
});

test.each([
  [
    'a missing column',
    'name,city,phone',
    'No header row has the columns name, category, city, phone',
  ],
  ['a repeated column', `${HEADER},Phone`, 'more than one phone column'],
  [
    'an unquoted delimiter',
    `${HEADER}\nAce, Inc.,HVAC,Chicago,3125550142`,
    'Row 2: It has more cells',
  ],
  ['an unclosed quote', `${HEADER}\n"Ace,HVAC,Chicago,3125550142`, 'Quote Not Closed'],
])('refuses a file with %s', (_, text, expectedMessage) => {
  expect(() => parseText(text)).toThrow(expectedMessage);
});

test('refuses another encoding and says how to save the file', () => {
  expect(() => parseVendorCsv(Buffer.from(`${HEADER}\n${ROW}`, 'latin1'))).toThrow('CSV UTF-8');
});
