import {
  formatLimits,
  isAnswerOutOfRange,
  RUN_FLAG_LABELS,
  type TemperatureUnit,
} from '@sidetowel/shared';
import { FileImage } from '../../components/files/FileImage';
import { IconButton } from '../../components/IconButton';
import { CircleSlashIcon, SquareIcon } from '../../components/icons';
import { joinDetails, ListRow, type ListRowProps } from '../../components/lists/ListRow';
import { toAnswerInput } from '../../services/drafts/run-draft';
import { CHECKED_ROW_PROPS, getSkippedRowProps, getUnansweredRowProps } from './item-row-props';
import { ReadingRow } from './ReadingRow';
import type { ItemState } from './run-progress';
import type { RunFlow } from './useRunFlow';

export interface ItemRowProps extends Pick<
  RunFlow,
  'hasTriedSubmit' | 'focusItem' | 'skipItem' | 'updateAnswer'
> {
  state: ItemState;
  unit: TemperatureUnit;
}

function getAnsweredRowProps({ item, answer }: ItemState): Partial<ListRowProps> {
  if (answer.skipReason !== null) return getSkippedRowProps(answer.skipReason);
  if (answer.photo) {
    return {
      subtitle: 'Photo added',
      leading: (
        <FileImage file={answer.photo} variant="thumbnail" className="h-11 w-11 rounded-input" />
      ),
    };
  }
  return item.type === 'check' ? CHECKED_ROW_PROPS : { tone: 'safe', subtitle: answer.text };
}

function getErrorRowProps(
  { error, isAnswered, serverError }: ItemState,
  hasTriedSubmit: boolean,
): Partial<ListRowProps> {
  const message = error && (isAnswered || hasTriedSubmit) ? error.message : serverError;
  return message ? { subtitle: message, subtitleColor: 'danger', tone: 'danger' } : {};
}

/** An item that is not open. A checkbox toggles in place; any other item opens its card. */
export function ItemRow({ state, unit, ...flow }: ItemRowProps) {
  const { item, answer, isAnswered } = state;
  const errorProps = getErrorRowProps(state, flow.hasTriedSubmit);
  const { value } = toAnswerInput(item, answer, unit);

  if (typeof value === 'number') {
    const isOutOfRange = isAnswerOutOfRange(item, { value });
    const subtitle = isOutOfRange
      ? joinDetails(RUN_FLAG_LABELS.outOfRange, answer.correctiveNote)
      : formatLimits(item, unit);
    return (
      <ReadingRow
        title={item.label}
        subtitle={subtitle}
        fahrenheit={value}
        unit={unit}
        isOutOfRange={isOutOfRange}
        {...errorProps}
        onPress={() => flow.focusItem(state)}
      />
    );
  }

  const unansweredProps = getUnansweredRowProps(item, unit);
  const rowProps: ListRowProps = {
    ...unansweredProps,
    ...(item.type === 'check' && {
      icon: SquareIcon,
      subtitle: joinDetails('Tap to check', unansweredProps.subtitle),
    }),
    ...(isAnswered && getAnsweredRowProps(state)),
    ...errorProps,
  };
  if (item.type !== 'check' || answer.skipReason !== null)
    return <ListRow {...rowProps} onPress={() => flow.focusItem(state)} />;

  return (
    <ListRow
      {...rowProps}
      role="checkbox"
      aria-label={item.label}
      aria-checked={answer.checked}
      keepsIcon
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
