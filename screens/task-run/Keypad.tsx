import { clsx } from 'clsx';
import { memo, useCallback, useLayoutEffect, useRef } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { DeleteIcon } from '../../components/icons';
import { Typography } from '../../components/Typography';
import { MINUS, type KeypadKey } from './keypad-input';

const KEY_COLUMNS: KeypadKey[][] = [
  ['1', '4', '7', MINUS],
  ['2', '5', '8', '0'],
  ['3', '6', '9', '.'],
];

const KEY_LABELS: Partial<Record<KeypadKey, string>> = {
  [MINUS]: 'Minus',
  '.': 'Decimal point',
  backspace: 'Delete',
};

/** On a shorter screen the keys shrink to the minimum target, to leave room for the reading. */
const MIN_HEIGHT_FOR_LARGE_KEYS = 640;

interface KeypadProps {
  onKey(key: KeypadKey): void;
  actionLabel: string;
  onAction(): void;
}

interface KeyProps extends Pick<KeypadProps, 'onKey'> {
  value: KeypadKey;
  isLarge: boolean;
}

const Key = memo(function Key({ value, isLarge, onKey }: KeyProps) {
  return (
    <Pressable
      role="button"
      aria-label={KEY_LABELS[value] ?? value}
      onPress={() => onKey(value)}
      className={clsx(
        'items-center justify-center rounded-input bg-flour active:bg-seam',
        isLarge ? 'h-14' : 'h-target',
      )}
    >
      {value === 'backspace' ? (
        <Icon icon={DeleteIcon} size="large" />
      ) : (
        <Typography variant="key">{value}</Typography>
      )}
    </Pressable>
  );
});

/** The app's own number pad, because many phones' number pads have no minus. */
export function Keypad({ onKey, actionLabel, onAction }: KeypadProps) {
  const isLarge = useWindowDimensions().height >= MIN_HEIGHT_FOR_LARGE_KEYS;
  // `onKey` changes with every digit. A stable handler keeps the keys from rendering again.
  const onKeyRef = useRef(onKey);
  useLayoutEffect(() => {
    onKeyRef.current = onKey;
  });
  const handleKey = useCallback((key: KeypadKey) => onKeyRef.current(key), []);

  return (
    <View className="flex-row gap-2">
      {KEY_COLUMNS.map(column => (
        <View key={column[0]} className="flex-1 gap-2">
          {column.map(value => (
            <Key key={value} value={value} isLarge={isLarge} onKey={handleKey} />
          ))}
        </View>
      ))}
      <View className="flex-1 gap-2">
        <Key value="backspace" isLarge={isLarge} onKey={handleKey} />
        <Pressable
          role="button"
          onPress={() => onAction()}
          className="flex-1 items-center justify-center rounded-input bg-stripe active:opacity-70"
        >
          <Typography
            variant={isLarge ? 'leadStrong' : 'bodyStrong'}
            color="surface"
            maxFontSizeMultiplier={1}
          >
            {actionLabel}
          </Typography>
        </Pressable>
      </View>
    </View>
  );
}
