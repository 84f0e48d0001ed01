import type { Category, ItemType } from '@sidetowel/shared';
import {
  CameraIcon,
  DoorClosedIcon,
  FileBadgeIcon,
  HardHatIcon,
  SprayCanIcon,
  SquareCheckIcon,
  TextAlignStartIcon,
  ThermometerIcon,
  WrenchIcon,
  type LucideIcon,
} from './icons';

export const CATEGORY_ICONS: Record<Category, LucideIcon> = {
  food_safety: ThermometerIcon,
  cleaning: SprayCanIcon,
  opening_closing: DoorClosedIcon,
  equipment_pm: WrenchIcon,
  third_party_service: HardHatIcon,
  document_renewal: FileBadgeIcon,
};

export const ITEM_TYPE_ICONS: Record<ItemType, LucideIcon> = {
  check: SquareCheckIcon,
  temp: ThermometerIcon,
  text: TextAlignStartIcon,
  photo: CameraIcon,
};
