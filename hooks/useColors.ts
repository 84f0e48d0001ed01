import { useSyncExternalStore } from 'react';
import { Appearance } from 'react-native';
import { DARK_COLORS, LIGHT_COLORS, type ColorName } from '../theme/tokens';

function subscribeToAppearance(onChange: () => void): () => void {
  const subscription = Appearance.addChangeListener(onChange);
  return () => subscription.remove();
}

const getColors = () => (Appearance.getColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS);

/** Color values for props that take no class name, such as SVG fills. */
export function useColors(): Record<ColorName, string> {
  return useSyncExternalStore(subscribeToAppearance, getColors);
}
