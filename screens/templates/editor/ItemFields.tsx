import { ITEM_TYPES, type ItemType } from '@sidetowel/shared';
import { View } from 'react-native';
import { ActionButton } from '../../../components/ActionButton';
import { Chip } from '../../../components/Chip';
import { FormTextField } from '../../../components/forms/FormTextField';
import { SwitchRow } from '../../../components/forms/SwitchRow';
import { RowGroup } from '../../../components/lists/RowGroup';
import { Typography } from '../../../components/Typography';
import { useFormField } from '../../../hooks/useFormField';
import { useScaledWidth } from '../../../hooks/useScaledWidth';
import { useUser } from '../../../hooks/useUser';
import { applyKeypadKey, MINUS } from '../../task-run/keypad-input';
import { ITEM_TYPE_LABELS } from '../template-text';
import type { LimitName } from './item-form';

const LABEL_PLACEHOLDERS: Record<ItemType, string> = {
  check: 'Such as “Probe sanitized”',
  temp: 'Such as “Walk-in cooler”',
  text: 'Such as “Soup of the day”',
  photo: 'Such as “Photo of the clean line”',
};

const MIN_WIDTH_FOR_TWO_COLUMNS = 320;

/** Many phones' number pads have no minus key, so the field has its own. */
function LimitField({ name, label }: { name: LimitName; label: string }) {
  const { tempUnit } = useUser();
  const { value, setValue } = useFormField<string>(name);
  return (
    <FormTextField
      name={name}
      label={`${label} (°${tempUnit})`}
      placeholder="None"
      inputMode="decimal"
      accessory={
        <ActionButton
          label="+/−"
          accessibilityLabel={`${label}: switch between plus and minus`}
          variant="text"
          size="small"
          onPress={() => setValue(applyKeypadKey(value.trim(), MINUS))}
        />
      }
    />
  );
}

export function ItemFields({ focusesLabel }: { focusesLabel: boolean }) {
  const typeField = useFormField<ItemType>('type');
  const requiredField = useFormField<boolean>('required');
  const columnClasses = useScaledWidth() < MIN_WIDTH_FOR_TWO_COLUMNS ? 'w-full' : 'grow basis-2/5';
  return (
    <>
      <FormTextField
        name="label"
        label="What to check"
        placeholder={LABEL_PLACEHOLDERS[typeField.value]}
        multiline
        submitBehavior="blurAndSubmit"
        enterKeyHint="done"
        autoFocus={focusesLabel}
      />
      <View role="radiogroup" aria-label="Type" className="flex-row flex-wrap gap-2">
        {ITEM_TYPES.map(type => (
          <View key={type} className={columnClasses}>
            <Chip
              role="radio"
              label={ITEM_TYPE_LABELS[type]}
              isSelected={type === typeField.value}
              onPress={() => typeField.setValue(type)}
            />
          </View>
        ))}
      </View>
      {typeField.value === 'temp' && (
        <View className="gap-1.5">
          <View className="flex-row flex-wrap gap-2">
            <View className={columnClasses}>
              <LimitField name="minTemp" label="Minimum" />
            </View>
            <View className={columnClasses}>
              <LimitField name="maxTemp" label="Maximum" />
            </View>
          </View>
          <Typography variant="caption" color="steel">
            A reading outside the limits needs a corrective action.
          </Typography>
        </View>
      )}
      <RowGroup>
        <SwitchRow title="Required" value={requiredField.value} onChange={requiredField.setValue} />
      </RowGroup>
    </>
  );
}
