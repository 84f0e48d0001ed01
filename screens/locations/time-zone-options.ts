import { getTimeZoneCity } from '@sidetowel/shared';
import { rawTimeZones } from '@vvo/tzdb';
import type { Option } from '../../components/sheets/OptionSheet';

const TIME_ZONE_OPTIONS = rawTimeZones.map(zone => ({
  value: zone.name,
  label: `${zone.alternativeName} – ${getTimeZoneCity(zone.name)}`,
  description: `${zone.countryName} · ${zone.mainCities.join(', ')}`,
  keywords: [zone.abbreviation, ...zone.group.map(getTimeZoneCity)].join(' '),
}));

/** The phone's zone under its canonical name, since a phone may report an alias. */
export function getDeviceTimeZone(): string {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  return rawTimeZones.find(zone => zone.group.includes(timeZone))?.name ?? timeZone;
}

/** Every zone, with `firstTimeZone` at the top even if the list does not hold it. */
export function listTimeZoneOptions(firstTimeZone: string): Option<string>[] {
  const firstOption = TIME_ZONE_OPTIONS.find(option => option.value === firstTimeZone);
  return [
    firstOption ?? { value: firstTimeZone, label: getTimeZoneCity(firstTimeZone) },
    ...TIME_ZONE_OPTIONS.filter(option => option !== firstOption),
  ];
}
