import Svg, { Rect } from 'react-native-svg';
import { LIGHT_COLORS } from '../theme/tokens';

const MARK_SIZE = 84;

/** A side towel over a rail. It keeps the same colors in dark mode. */
export function BrandMark() {
  const { stripe, surface } = LIGHT_COLORS;
  return (
    <Svg width={MARK_SIZE} height={MARK_SIZE} viewBox="0 0 84 84" aria-hidden>
      <Rect width={84} height={84} rx={21} fill={stripe} />
      <Rect x={13} y={19} width={58} height={5} rx={2.5} fill={surface} opacity={0.55} />
      <Rect x={28} y={20} width={32} height={50} rx={3} fill={surface} opacity={0.75} />
      <Rect x={23} y={16} width={34} height={48} rx={4} fill={surface} />
      <Rect x={23} y={47} width={34} height={5} fill={stripe} />
      <Rect x={23} y={55} width={34} height={2} fill={stripe} />
    </Svg>
  );
}
