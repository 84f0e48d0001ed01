import { DARK_COLORS, LIGHT_COLORS } from './tokens';

const STATUS_COLORS = ['stripe', 'safe', 'warn', 'danger'];

/** Every text color with each background that it is used on. */
const TEXT_PAIRS = [
  ...['iron', 'steel'].flatMap(text =>
    ['linen', 'surface', 'flour', 'seam'].map(background => [text, background]),
  ),
  ...STATUS_COLORS.flatMap(text =>
    ['linen', 'surface', `${text}-tint`].map(background => [text, background]),
  ),
  ...STATUS_COLORS.map(color => ['iron', `${color}-tint`]),
];

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map(index => parseInt(hex.slice(index, index + 2), 16) / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(hexPair) {
  const luminances = hexPair.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('%s text has a contrast of at least 4.5', (_, colors) => {
  expect(TEXT_PAIRS.filter(pair => getContrastRatio(pair.map(name => colors[name])) < 4.5)).toEqual(
    [],
  );
});
