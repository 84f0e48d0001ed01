import type { ColorName } from './tokens';

/** What a color means. Green, amber and red are reserved for status. */
export type Tone = 'neutral' | 'brand' | 'safe' | 'warn' | 'danger';

export const TONES: Record<Tone, { color: ColorName; tintClass: string; fillClass: string }> = {
  neutral: { color: 'steel', tintClass: 'bg-flour', fillClass: 'bg-steel' },
  brand: { color: 'stripe', tintClass: 'bg-stripe-tint', fillClass: 'bg-stripe' },
  safe: { color: 'safe', tintClass: 'bg-safe-tint', fillClass: 'bg-safe' },
  warn: { color: 'warn', tintClass: 'bg-warn-tint', fillClass: 'bg-warn' },
  danger: { color: 'danger', tintClass: 'bg-danger-tint', fillClass: 'bg-danger' },
};
