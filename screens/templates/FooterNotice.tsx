import { clsx } from 'clsx';
import { View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { Typography } from '../../components/Typography';
import { useScaledWidth } from '../../hooks/useScaledWidth';
import { TONES, type Tone } from '../../theme/tones';

interface FooterNoticeProps {
  message: string;
  tone: Tone;
  action?: { label: string; onPress(): void };
}

const MIN_WIDTH_FOR_TRAILING_ACTION = 300;

/** A notice short enough to sit above a form's button while the keyboard is open. */
export function FooterNotice({ message, tone, action }: FooterNoticeProps) {
  const isStacked = useScaledWidth() < MIN_WIDTH_FOR_TRAILING_ACTION;
  return (
    <View
      className={clsx(
        'min-h-target rounded-input py-1 pl-3 pr-2',
        isStacked ? 'items-start' : 'flex-row items-center gap-2',
        TONES[tone].tintClass,
      )}
    >
      <Typography variant="caption" aria-live="polite" className={clsx(!isStacked && 'flex-1')}>
        {message}
      </Typography>
      {action && (
        <ActionButton
          variant="text"
          size="small"
          className={isStacked ? '-ml-1' : 'max-w-[40%]'}
          {...action}
        />
      )}
    </View>
  );
}
