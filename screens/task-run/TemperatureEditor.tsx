import {
  findLimitViolation,
  formatLimitViolation,
  formatTemperature,
  parseTemperature,
} from '@sidetowel/shared';
import { View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import type { BadgeProps } from '../../components/Badge';
import { CheckIcon, TriangleAlertIcon } from '../../components/icons';
import { ErrorText } from '../../components/Notice';
import { Typography } from '../../components/Typography';
import { ItemCard, type ItemEditorProps } from './ItemCard';
import { LimitRange } from './LimitRange';
import { listCorrectiveActions } from './note-suggestions';
import { NoteEditor } from './NoteEditor';
import { ReadingInput } from './ReadingInput';

export function TemperatureEditor({ state, flow }: ItemEditorProps) {
  const { item, answer, error } = state;
  const { unit } = flow.draft;
  const parsed = parseTemperature(answer.text, unit, item);
  const reading = flow.isReadingSettled && parsed.kind === 'valid' ? parsed.fahrenheit : null;
  const violation = reading === null ? null : findLimitViolation(reading, item);
  const previousReading = flow.previousReadings?.[item.id];
  const showsError =
    error?.field === 'value' && flow.isReadingSettled && (state.isAnswered || flow.hasTriedSubmit);

  function getBadge(): BadgeProps | undefined {
    if (reading === null || (item.minTemp === null && item.maxTemp === null)) return undefined;
    if (!violation) return { tone: 'safe', icon: CheckIcon, label: 'In range' };
    return {
      tone: 'danger',
      icon: TriangleAlertIcon,
      label: formatLimitViolation(reading, violation, unit),
    };
  }

  return (
    <ItemCard state={state} badge={getBadge()}>
      {previousReading !== undefined && (
        <Typography variant="caption" color="steel">
          Recorded as {formatTemperature(previousReading, unit)}
        </Typography>
      )}
      <View className="flex-row items-center gap-2">
        <ReadingInput state={state} flow={flow} isOutOfRange={violation !== null} />
        {item.required && !state.isAnswered && (
          <ActionButton
            label="Couldn't do this"
            variant="text"
            size="small"
            className="shrink"
            onPress={() => flow.skipItem(state)}
          />
        )}
      </View>
      {showsError && <ErrorText message={error.message} />}
      <LimitRange
        limits={item}
        unit={unit}
        marker={
          reading === null ? null : { fahrenheit: reading, tone: violation ? 'danger' : 'safe' }
        }
      />
      {violation && (
        <NoteEditor
          question="What did you do about it?"
          explanation="A corrective action is required. Your manager will see it."
          label="Corrective action"
          placeholder="Describe the corrective action"
          suggestions={listCorrectiveActions(violation)}
          value={answer.correctiveNote}
          onChange={correctiveNote => flow.updateAnswer(item.id, { correctiveNote })}
          onFocus={flow.focusNote}
        />
      )}
    </ItemCard>
  );
}
