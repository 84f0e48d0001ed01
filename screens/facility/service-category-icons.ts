import { findStandardServiceCategory, type StandardServiceCategory } from '@sidetowel/shared';
import {
  BugIcon,
  DropletsIcon,
  FanIcon,
  FireExtinguisherIcon,
  FlameIcon,
  HardHatIcon,
  RefrigeratorIcon,
  ShieldCheckIcon,
  SnowflakeIcon,
  ThermometerSnowflakeIcon,
  WrenchIcon,
  ZapIcon,
  type LucideIcon,
} from '../../components/icons';

const CATEGORY_ICONS: Record<StandardServiceCategory, LucideIcon> = {
  Refrigeration: RefrigeratorIcon,
  'Hood cleaning': FanIcon,
  'Pest control': BugIcon,
  Plumbing: DropletsIcon,
  'Grease trap': DropletsIcon,
  'Fire suppression': FlameIcon,
  'Fire extinguishers': FireExtinguisherIcon,
  'Fire inspection': FlameIcon,
  'Health inspection': ShieldCheckIcon,
  'Ice machine': SnowflakeIcon,
  'Backflow test': DropletsIcon,
  HVAC: ThermometerSnowflakeIcon,
  Electrical: ZapIcon,
  'Equipment repair': WrenchIcon,
};

export function getServiceCategoryIcon(category: string): LucideIcon {
  const standardCategory = findStandardServiceCategory(category);
  return standardCategory ? CATEGORY_ICONS[standardCategory] : HardHatIcon;
}
