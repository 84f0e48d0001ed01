import { RUN_FLAG_LABELS } from '@sidetowel/shared';
import { ActionButton } from '../../components/ActionButton';
import { TextField } from '../../components/forms/TextField';
import { ItemCard, type ItemEditorProps } from './ItemCard';
import { SKIP_REASONS } from './note-suggestions';
import { NoteEditor } from './NoteEditor';
import { PhotoEditor } from './PhotoEditor';
import type { ItemState } from './run-progress';
import { TemperatureEditor } from './TemperatureEditor';

/** A checkbox is answered in its row, and opens a card only for a skip reason. */
export function hasEditor({ item, answer }: ItemState): boolean {
  return item.type !== 'check' || answer.skipReason !== null;
}

function SkipEditor({ state, flow }: ItemEditorProps) {
  const { item, answer } = state;
  return (
    <ItemCard state={state} badge={{ label: RUN_FLAG_LABELS.skipped, tone: 'warn' }}>
      <NoteEditor
        question="What stopped you?"
        explanation="A reason is required. Your manager will see it."
        label="Reason"
        placeholder="Say why you couldn't do this"
        suggestions={SKIP_REASONS}
        value={answer.skipReason ?? ''}
        onChange={skipReason => flow.updateAnswer(item.id, { skipReason })}
        onFocus={flow.focusNote}
      />
      <ActionButton
        label="I can do this after all"
        variant="text"
        size="small"
        onPress={() => flow.unskipItem(state)}
      />
    </ItemCard>
  );
}

function TextEditor({ state, flow }: ItemEditorProps) {
  const { item, answer, error, isAnswered } = state;
  return (
    <ItemCard state={state}>
      <TextField
        label={item.label}
        isLabelHidden
        placeholder="Type your answer"
        multiline
        autoFocus
        value={answer.text}
        error={isAnswered || flow.hasTriedSubmit ? error?.message : undefined}
        onChangeText={text => flow.updateAnswer(item.id, { text })}
      />
    </ItemCard>
  );
}

export function ItemEditor(props: ItemEditorProps) {
  const { item, answer } = props.state;
  if (answer.skipReason !== null) return <SkipEditor {...props} />;
  if (item.type === 'temp') return <TemperatureEditor {...props} />;
  return item.type === 'photo' ? <PhotoEditor {...props} /> : <TextEditor {...props} />;
}
