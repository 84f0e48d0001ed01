import { useColorScheme } from 'react-native';
import { DARK_COLORS, LIGHT_COLORS, type ColorName } from '../theme/tokens';

/** Color values for props that take no class name, such as SVG fills. */
export function useColors(): Record<ColorName, string> {
  return useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
}
