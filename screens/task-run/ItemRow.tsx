import {
  formatLimits,
  formatTemperature,
  isAnswerOutOfRange,
  type TemperatureUnit,
} from '@sidetowel/shared';
import { ITEM_TYPE_ICONS } from '../../components/domain-icons';
import { FileImage } from '../../components/files/FileImage';
import { IconButton } from '../../components/IconButton';
import { CheckIcon, CircleSlashIcon, SquareIcon, TriangleAlertIcon } from '../../components/icons';
import { joinDetails, ListRow, type ListRowProps } from '../../components/lists/ListRow';
import { Typography } from '../../components/Typography';
import { toAnswerInput } from '../../services/drafts/run-draft';
import type { ItemState } from './run-progress';
import type { RunFlow } from './useRunFlow';

export interface ItemRowProps extends Pick<
  RunFlow,
  'hasTriedSubmit' | 'focusItem' | 'skipItem' | 'updateAnswer'
> {
  state: ItemState;
  unit: TemperatureUnit;
}

function describeAnswer({ item, answer }: ItemState, unit: TemperatureUnit): Partial<ListRowProps> {
  if (answer.skipReason !== null) {
    return {
      icon: CircleSlashIcon,
      tone: 'warn',
      subtitle: joinDetails("Couldn't do", answer.skipReason),
    };
  }
  if (answer.photo) {
    return {
      subtitle: 'Photo added',
      leading: (
        <FileImage file={answer.photo} variant="thumbnail" className="h-11 w-11 rounded-input" />
      ),
    };
  }
  if (item.type === 'check') return { icon: CheckIcon, tone: 'safe', subtitle: 'Checked' };

  const { value } = toAnswerInput(item, answer, unit);
  if (typeof value !== 'number') return { tone: 'safe', subtitle: answer.text };
  const isOutOfRange = isAnswerOutOfRange(item, { value });
  const trailing = (
    <Typography variant="value" color={isOutOfRange ? 'danger' : 'iron'}>
      {formatTemperature(value, unit)}
    </Typography>
  );
  return isOutOfRange
    ? {
        icon: TriangleAlertIcon,
        tone: 'danger',
        subtitle: joinDetails('Out of range', answer.correctiveNote),
        trailing,
      }
    : { tone: 'safe', subtitle: formatLimits(item, unit), trailing };
}

/** An item that is not open. A checkbox toggles in place; any other item opens its card. */
export function ItemRow({ state, unit, ...flow }: ItemRowProps) {
  const { item, answer, error, isAnswered, serverError } = state;
  const errorMessage = error && (isAnswered || flow.hasTriedSubmit) ? error.message : serverError;

  const rowProps: ListRowProps = {
    title: item.label,
    icon: item.type === 'check' ? SquareIcon : ITEM_TYPE_ICONS[item.type],
    subtitle: joinDetails(
      item.type === 'temp' && formatLimits(item, unit),
      item.type === 'check' && 'Tap to check',
      !item.required && 'Optional',
    ),
    ...(isAnswered && describeAnswer(state, unit)),
    ...(errorMessage && { subtitle: errorMessage, subtitleColor: 'danger', tone: 'danger' }),
  };
  if (item.type !== 'check' || answer.skipReason !== null)
    return <ListRow {...rowProps} onPress={() => flow.focusItem(state)} />;

  return (
    <ListRow
      {...rowProps}
      role="checkbox"
      aria-label={item.label}
      aria-checked={answer.checked}
      trailing={null}
      onPress={() => flow.updateAnswer(item.id, { checked: !answer.checked })}
      accessory={
        item.required && (
          <IconButton
            icon={CircleSlashIcon}
            color="steel"
            label={`Couldn't do this: ${item.label}`}
            isDisabled={answer.checked}
            onPress={() => flow.skipItem(state)}
          />
        )
      }
    />
  );
}
