import { useWindowDimensions } from 'react-native';
import { SIZES } from '../theme/tokens';

/** The content column's width divided by the font scale. Large text fits as on a narrower phone. */
export function useScaledWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return Math.min(width, SIZES.column) / fontScale;
}
