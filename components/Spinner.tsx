import { ActivityIndicator } from 'react-native';
import { useColors } from '../hooks/useColors';
import type { ColorName } from '../theme/tokens';

export function Spinner({
  color = 'stripe',
  label = 'Loading',
}: {
  color?: ColorName;
  label?: string;
}) {
  return <ActivityIndicator color={useColors()[color]} aria-label={label} />;
}
