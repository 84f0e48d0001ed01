// The parts of an item's row that the preview, the form and the record have in common.
import {
  formatLimits,
  RUN_FLAG_LABELS,
  type TemperatureUnit,
  type TemplateItem,
} from '@sidetowel/shared';
import { ITEM_TYPE_ICONS } from '../../components/domain-icons';
import { CheckIcon, CircleSlashIcon } from '../../components/icons';
import { joinDetails, type ListRowProps } from '../../components/lists/ListRow';

export const CHECKED_ROW_PROPS = { icon: CheckIcon, tone: 'safe', subtitle: 'Checked' } as const;

export function getUnansweredRowProps(item: TemplateItem, unit: TemperatureUnit): ListRowProps {
  return {
    title: item.label,
    icon: ITEM_TYPE_ICONS[item.type],
    subtitle: joinDetails(
      item.type === 'temp' && formatLimits(item, unit),
      !item.required && 'Optional',
    ),
  };
}

export function getSkippedRowProps(skipReason: string): Partial<ListRowProps> {
  return {
    icon: CircleSlashIcon,
    tone: 'warn',
    subtitle: joinDetails(RUN_FLAG_LABELS.skipped, skipReason),
  };
}
