import {
  DropletsIcon,
  FanIcon,
  FlameIcon,
  RefrigeratorIcon,
  SnowflakeIcon,
  SparklesIcon,
  ThermometerIcon,
  ThermometerSnowflakeIcon,
  WrenchIcon,
  type LucideIcon,
} from '../../components/icons';

const ICONS_BY_TYPE = new Map([
  ['Refrigeration', RefrigeratorIcon],
  ['Freezer', ThermometerSnowflakeIcon],
  ['Ice machine', SnowflakeIcon],
  ['Cooking', FlameIcon],
  ['Hot holding', ThermometerIcon],
  ['Dishwashing', SparklesIcon],
  ['Ventilation', FanIcon],
  ['Plumbing', DropletsIcon],
]);

/** The types that the form offers. Any other text is also valid. */
export const EQUIPMENT_TYPES = [...ICONS_BY_TYPE.keys()];

export function getEquipmentIcon(type: string): LucideIcon {
  return ICONS_BY_TYPE.get(type) ?? WrenchIcon;
}
