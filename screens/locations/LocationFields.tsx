import { useMemo, useRef } from 'react';
import type { TextInput } from 'react-native';
import { FormSelectField } from '../../components/forms/FormSelectField';
import { FormTextField } from '../../components/forms/FormTextField';
import { FormWeekdaysField } from '../../components/forms/FormWeekdaysField';
import { GlobeIcon, MapPinIcon, StoreIcon } from '../../components/icons';
import { SectionTitle } from '../../components/SectionTitle';
import { Typography } from '../../components/Typography';
import { ClosedDatesField } from './ClosedDatesField';
import { getDeviceTimeZone, listTimeZoneOptions } from './time-zone-options';

export function LocationFields({ initialTimeZone }: { initialTimeZone: string }) {
  const cityRef = useRef<TextInput>(null);
  const timeZoneOptions = useMemo(
    () => listTimeZoneOptions(initialTimeZone, getDeviceTimeZone()),
    [initialTimeZone],
  );

  return (
    <>
      <FormTextField
        name="name"
        label="Name"
        placeholder="Such as “Downtown”"
        icon={StoreIcon}
        autoCapitalize="words"
        nextFieldRef={cityRef}
      />
      <FormTextField
        ref={cityRef}
        name="city"
        label="City"
        hint="Used to find vendors nearby"
        icon={MapPinIcon}
        autoCapitalize="words"
        enterKeyHint="done"
      />
      <FormSelectField
        name="timeZone"
        label="Time zone"
        hint="Tasks are due by this clock"
        icon={GlobeIcon}
        options={timeZoneOptions}
      />
      <SectionTitle title="Closed days" />
      <Typography variant="caption" color="steel" className="-mt-2">
        Daily tasks skip these days. A task due before 4:00 AM belongs to the night before.
      </Typography>
      <FormWeekdaysField name="closedWeekdays" label="Closed every week on" />
      <ClosedDatesField />
    </>
  );
}
