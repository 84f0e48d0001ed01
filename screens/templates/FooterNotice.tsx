import { clsx } from 'clsx';
import { View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { Typography } from '../../components/Typography';
import { TONES, type Tone } from '../../theme/tones';

interface FooterNoticeProps {
  message: string;
  tone: Tone;
  action?: { label: string; onPress(): void };
}

/** A notice short enough to sit above a form's button while the keyboard is open. */
export function FooterNotice({ message, tone, action }: FooterNoticeProps) {
  return (
    <View
      className={clsx(
        'min-h-target flex-row items-center gap-2 rounded-input py-1 pl-3 pr-2',
        TONES[tone].tintClass,
      )}
    >
      <Typography variant="caption" aria-live="polite" className="flex-1">
        {message}
      </Typography>
      {action && <ActionButton variant="text" size="small" className="max-w-32" {...action} />}
    </View>
  );
}
