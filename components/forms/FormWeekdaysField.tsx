import { WEEKDAY_NAMES } from '@sidetowel/shared';
import { clsx } from 'clsx';
import { Pressable, View } from 'react-native';
import { useFormField } from '../../hooks/useFormField';
import { useScaledWidth } from '../../hooks/useScaledWidth';
import { ErrorText } from '../Notice';
import { Typography } from '../Typography';
import { toggleValue } from '../toggle-value';

/** Seven 44-point targets, their gaps and the page margins. */
const MIN_WIDTH_FOR_ONE_ROW = 372;

/** Holds a list of weekdays, where 0 is Sunday. */
export function FormWeekdaysField({ name, label }: { name: string; label?: string }) {
  const { value: weekdays, error, setValue } = useFormField<number[]>(name);
  const hasTwoRows = useScaledWidth() < MIN_WIDTH_FOR_ONE_ROW;
  return (
    <View className="gap-1.5">
      {label ? (
        <Typography variant="label" color="steel">
          {label}
        </Typography>
      ) : null}
      <View className="flex-row flex-wrap gap-1">
        {WEEKDAY_NAMES.map((weekdayName, weekday) => {
          const isSelected = weekdays.includes(weekday);
          return (
            <Pressable
              key={weekdayName}
              role="checkbox"
              aria-label={weekdayName}
              aria-checked={isSelected}
              onPress={() => setValue(toggleValue(weekdays, weekday))}
              className={clsx(
                'h-target items-center justify-center rounded-full border active:opacity-70',
                hasTwoRows ? 'grow basis-1/5' : 'flex-1',
                isSelected ? 'border-stripe bg-stripe' : 'border-seam bg-surface',
              )}
            >
              <Typography variant="bodyStrong" color={isSelected ? 'surface' : 'iron'}>
                {weekdayName.slice(0, hasTwoRows ? 3 : 1)}
              </Typography>
            </Pressable>
          );
        })}
      </View>
      {error ? <ErrorText message={error} /> : null}
    </View>
  );
}
