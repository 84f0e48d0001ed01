import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, ScrollView } from 'react-native';
import { ActionButton } from '../components/ActionButton';
import { Sheet } from '../components/sheets/Sheet';
import { useColors } from '../hooks/useColors';
import type { DateTimePickerProps } from '../services/device';
import { createPickerOptions, formatPickedDate } from './picker-dates';

/** Opens the dialog once. The library's component would reset it on each render of its parent. */
function AndroidPickerDialog(props: DateTimePickerProps) {
  const { mode } = props;
  const confirmDate = useEffectEvent((date: Date) => props.onConfirm(formatPickedDate(date, mode)));
  const cancelDialog = useEffectEvent(() => props.onCancel());
  const [options] = useState(() => createPickerOptions(props));

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...options,
      onValueChange: (_event, date) => confirmDate(date),
      onDismiss: () => cancelDialog(),
      onError: () => cancelDialog(),
    });
    return () => void DateTimePickerAndroid.dismiss(options.mode);
  }, [options]);

  return null;
}

function IosPickerSheet(props: DateTimePickerProps) {
  const { mode, title, onConfirm, onCancel } = props;
  const options = createPickerOptions(props);
  const [selectedDate, setSelectedDate] = useState(options.value);
  const colors = useColors();

  return (
    <Sheet title={title} isOpen onClose={onCancel}>
      <ScrollView alwaysBounceVertical={false} contentContainerClassName="items-center">
        <NativeDateTimePicker
          {...options}
          value={selectedDate}
          display={mode === 'date' ? 'inline' : 'spinner'}
          accentColor={colors.stripe}
          onValueChange={(_event, date) => setSelectedDate(date)}
        />
      </ScrollView>
      <ActionButton label="Done" onPress={() => onConfirm(formatPickedDate(selectedDate, mode))} />
    </Sheet>
  );
}

export function PhoneDateTimePicker(props: DateTimePickerProps) {
  return Platform.OS === 'android' ? (
    <AndroidPickerDialog {...props} />
  ) : (
    <IosPickerSheet {...props} />
  );
}
