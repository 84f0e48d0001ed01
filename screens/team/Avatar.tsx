import { clsx } from 'clsx';
import { View } from 'react-native';
import { Typography } from '../../components/Typography';

function getInitials(name: string): string {
  // Array.from splits by code point, so that a surrogate pair stays whole.
  const initials = name.split(/\s+/).map(word => Array.from(word)[0]);
  return initials.slice(0, 2).join('').toUpperCase();
}

/** Decorative: the name is shown beside it. */
export function Avatar({ name, isLarge }: { name: string; isLarge?: boolean }) {
  return (
    <View
      aria-hidden
      className={clsx(
        'items-center justify-center rounded-full',
        isLarge ? 'h-14 w-14 bg-stripe' : 'h-11 w-11 bg-stripe-tint',
      )}
    >
      <Typography
        variant={isLarge ? 'heading' : 'bodyStrong'}
        color={isLarge ? 'surface' : 'stripe'}
        allowFontScaling={false}
      >
        {getInitials(name)}
      </Typography>
    </View>
  );
}
