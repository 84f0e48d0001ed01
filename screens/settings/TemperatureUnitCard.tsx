import { TEMPERATURE_UNITS, type TemperatureUnit } from '@sidetowel/shared';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { Typography } from '../../components/Typography';
import { useAsyncAction } from '../../hooks/useFeedback';
import { useUser } from '../../hooks/useUser';
import { useSaveProfileMutation } from '../../store/endpoints/profile';

const UNIT_NAMES: Record<TemperatureUnit, string> = { F: 'Fahrenheit', C: 'Celsius' };

export function TemperatureUnitCard() {
  const savedUnit = useUser().tempUnit;
  const [saveProfile, { isLoading, originalArgs }] = useSaveProfileMutation();
  const [selectUnit] = useAsyncAction((tempUnit: TemperatureUnit) =>
    saveProfile({ tempUnit }).unwrap(),
  );
  const selectedUnit = isLoading ? originalArgs?.tempUnit : savedUnit;

  return (
    <Card className="flex-row flex-wrap items-center gap-2">
      <View className="grow">
        <Typography variant="bodyStrong">Temperature unit</Typography>
        <Typography variant="caption" color="steel">
          You see {UNIT_NAMES[savedUnit]}
        </Typography>
      </View>
      <View role="radiogroup" aria-label="Temperature unit" className="flex-row gap-2">
        {TEMPERATURE_UNITS.map(unit => (
          <Chip
            key={unit}
            role="radio"
            label={`°${unit}`}
            isSelected={unit === selectedUnit}
            onPress={() => selectUnit(unit)}
          />
        ))}
      </View>
    </Card>
  );
}
