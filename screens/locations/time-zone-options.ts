import { getTimeZoneCity } from '@sidetowel/shared';
import { rawTimeZones } from '@vvo/tzdb';
import type { Option } from '../../components/sheets/OptionSheet';

function findTimeZone(nameOrAlias: string) {
  return rawTimeZones.find(zone => zone.group.includes(nameOrAlias));
}

/** The phone's zone under its canonical name, since a phone may report an alias. */
export function getDeviceTimeZone(): string {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  return findTimeZone(timeZone)?.name ?? timeZone;
}

/** "America/New_York" becomes "Eastern Time". */
export function getTimeZoneLabel(timeZone: string): string {
  return findTimeZone(timeZone)?.alternativeName ?? getTimeZoneCity(timeZone);
}

/** `selectedTimeZone`, then the zones in the country of `deviceTimeZone`, then all the others. */
export function listTimeZoneOptions(
  selectedTimeZone: string,
  deviceTimeZone: string,
): Option<string>[] {
  const countryCode = findTimeZone(deviceTimeZone)?.countryCode;
  const options = [
    // East to west, which puts the mainland zones of the United States first.
    ...rawTimeZones.filter(zone => zone.countryCode === countryCode).reverse(),
    ...rawTimeZones.filter(zone => zone.countryCode !== countryCode),
  ].map(zone => ({
    value: zone.name,
    label: `${zone.alternativeName} – ${getTimeZoneCity(zone.name)}`,
    description: `${zone.countryName} · ${zone.mainCities.join(', ')}`,
    keywords: [zone.abbreviation, ...zone.group.map(getTimeZoneCity)].join(' '),
  }));
  const selectedOption = options.find(option => option.value === selectedTimeZone);
  return [
    // The server also accepts aliases and UTC, which are not in the list.
    selectedOption ?? { value: selectedTimeZone, label: getTimeZoneCity(selectedTimeZone) },
    ...options.filter(option => option !== selectedOption),
  ];
}
