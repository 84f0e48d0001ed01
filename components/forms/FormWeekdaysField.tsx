import { WEEKDAY_NAMES } from '@sidetowel/shared';
import { clsx } from 'clsx';
import { Pressable, View } from 'react-native';
import { useFormField } from '../../hooks/useFormField';
import { ErrorText } from '../Notice';
import { Typography } from '../Typography';
import { toggleValue } from '../toggle-value';

/** Holds a list of weekdays, where 0 is Sunday. */
export function FormWeekdaysField({ name, label }: { name: string; label?: string }) {
  const { value: weekdays, error, setValue } = useFormField<number[]>(name);
  return (
    <View className="gap-1.5">
      {label ? (
        <Typography variant="label" color="steel">
          {label}
        </Typography>
      ) : null}
      <View className="flex-row gap-1">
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
                'h-target flex-1 items-center justify-center rounded-full border active:opacity-70',
                isSelected ? 'border-stripe bg-stripe' : 'border-seam bg-surface',
              )}
            >
              <Typography variant="bodyStrong" color={isSelected ? 'surface' : 'iron'}>
                {weekdayName[0]}
              </Typography>
            </Pressable>
          );
        })}
      </View>
      {error ? <ErrorText message={error} /> : null}
    </View>
  );
}
