import nativewindPreset from 'nativewind/preset';
import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';
import { DARK_COLORS, FONTS, LIGHT_COLORS, RADII, SIZES, TYPE_SCALE } from './theme/tokens';

function mapTokens<Value, Result>(
  tokens: Record<string, Value>,
  convert: (value: Value, name: string) => Result,
) {
  return Object.fromEntries(
    Object.entries(tokens).map(([name, value]) => [name, convert(value, name)]),
  );
}

const toPixels = (value: number) => `${value}px`;

const toColorVariables = (colors: Record<string, string>) =>
  Object.fromEntries(Object.entries(colors).map(([name, value]) => [`--color-${name}`, value]));

/** Each sets CSS variables on every element, which slows the resolution of every style. */
const DISABLED_CORE_PLUGINS = [
  'backdropFilter',
  'borderSpacing',
  'boxShadow',
  'contain',
  'filter',
  'fontVariantNumeric',
  'gradientColorStops',
  'ringWidth',
  'scrollSnapType',
  'touchAction',
  'transform',
];

export default {
  content: {
    relative: true,
    files: [
      './App.tsx',
      './{components,device,navigation,screens,theme}/**/*.{ts,tsx}',
      './dev/web/**/*.tsx',
    ],
  },
  presets: [nativewindPreset],
  corePlugins: Object.fromEntries(DISABLED_CORE_PLUGINS.map(name => [name, false])),
  theme: {
    colors: {
      // Android reads transparent black as no color at all, and then draws text in opaque black.
      transparent: '#FFFFFF00',
      ...mapTokens(LIGHT_COLORS, (_, name) => `var(--color-${name})`),
    },
    fontFamily: FONTS,
    // Each weight is its own font family, so the weight classes would only synthesize bold.
    fontWeight: {},
    fontSize: mapTokens(TYPE_SCALE, ({ size, lineHeight }) => [
      toPixels(size),
      toPixels(lineHeight),
    ]),
    extend: {
      borderRadius: mapTokens(RADII, toPixels),
      spacing: mapTokens(SIZES, toPixels),
      // iOS draws a single-line input's text below its center when a line height is set.
      fontSize: { input: toPixels(TYPE_SCALE.body.size) },
    },
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({
        ':root': toColorVariables(LIGHT_COLORS),
        '@media (prefers-color-scheme: dark)': { ':root': toColorVariables(DARK_COLORS) },
      }),
    ),
  ],
} satisfies Config;
