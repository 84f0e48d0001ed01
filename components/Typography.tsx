import { clsx } from 'clsx';
import { Text, type TextProps } from 'react-native';
import type { ColorName } from '../theme/tokens';

const VARIANTS = {
  reading: { classes: 'font-display text-reading', maxScale: 1 },
  figure: { classes: 'font-display text-figure', maxScale: 1.1 },
  title: { classes: 'font-display text-title', maxScale: 1.3 },
  heading: { classes: 'font-display text-heading', maxScale: 1.6 },
  value: { classes: 'font-display text-lead', maxScale: 1.6 },
  key: { classes: 'font-semibold text-title', maxScale: 1.2 },
  lead: { classes: 'font-regular text-lead', maxScale: 2 },
  leadStrong: { classes: 'font-semibold text-lead', maxScale: 1.6 },
  body: { classes: 'font-regular text-body', maxScale: 2 },
  bodyStrong: { classes: 'font-semibold text-body', maxScale: 2 },
  caption: { classes: 'font-regular text-caption', maxScale: 2 },
  label: { classes: 'font-semibold text-caption', maxScale: 2 },
  micro: { classes: 'font-bold text-micro', maxScale: 1.4 },
};

const COLOR_CLASSES: Partial<Record<ColorName, string>> = {
  iron: 'text-iron',
  steel: 'text-steel',
  surface: 'text-surface',
  stripe: 'text-stripe',
  safe: 'text-safe',
  warn: 'text-warn',
  danger: 'text-danger',
};

/** A number with its unit, such as "2:00 PM CT" or "38 °F", or the space before a separator. */
const UNBREAKABLE_PATTERN = /\d ([AP]M( [A-Z]T)?|°[CF]|[KM]B|days?|items|locations)\b| ·/g;

function insertNoBreakSpaces(text: string): string {
  return text.replace(UNBREAKABLE_PATTERN, match => match.replaceAll(' ', '\u00A0'));
}

interface TypographyProps extends TextProps {
  variant?: keyof typeof VARIANTS;
  color?: ColorName;
}

export function Typography({
  variant = 'body',
  color = 'iron',
  className,
  children,
  ...props
}: TypographyProps) {
  const { classes, maxScale } = VARIANTS[variant];
  return (
    <Text
      className={clsx(classes, COLOR_CLASSES[color], className)}
      maxFontSizeMultiplier={maxScale}
      {...props}
    >
      {typeof children === 'string' ? insertNoBreakSpaces(children) : children}
    </Text>
  );
}
