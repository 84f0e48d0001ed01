import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { TextField } from '../../components/forms/TextField';
import { Notice } from '../../components/Notice';
import { ProgressBar } from '../../components/ProgressBar';
import { useSavedHandler } from '../../hooks/useSavedHandler';
import { DiscardDraftButton } from './DiscardDraftButton';
import { ExtraFiles } from './ExtraFiles';
import { findReasonError, isComplete } from './run-progress';
import { RunFooter } from './RunFooter';
import { RunItemList } from './RunItemList';
import { TaskFrame } from './TaskFrame';
import { useRunFlow, type RunFlow, type RunFlowOptions } from './useRunFlow';

interface RunFormProps extends Omit<RunFlowOptions, 'onSubmitted'> {
  warning?: string | null;
}

function RunIntroduction({ flow, warning }: { flow: RunFlow } & Pick<RunFormProps, 'warning'>) {
  const { draft } = flow;
  if (!warning && !draft.task.instructions && !draft.correctsRunId) return null;
  return (
    <View className="gap-3 pb-3">
      {warning ? <Notice tone="warn" message={warning} /> : null}
      {draft.task.instructions ? <Notice message={draft.task.instructions} /> : null}
      {draft.correctsRunId ? (
        <TextField
          label="Reason for the correction"
          hint="The original run stays on record beside this one"
          value={draft.reason}
          error={(flow.hasTriedSubmit && findReasonError(draft)) || undefined}
          onChangeText={reason => flow.updateDraft({ reason })}
          onFocus={flow.clearFocus}
        />
      ) : null}
    </View>
  );
}

/** Memoized, so that a refetch of the task or a change to the queue does not render the items. */
const RunFormBody = memo(function RunFormBody({ warning, ...formOptions }: RunFormProps) {
  const flow = useRunFlow({ ...formOptions, onSubmitted: useSavedHandler<void>('Recorded') });
  const { draft, states } = flow;
  const completeCount = states.filter(isComplete).length;
  const canDiscard = !formOptions.originalSubmittedAt && states.some(state => state.isAnswered);

  return (
    <>
      <View className="mx-page -mt-1 mb-2 flex-row items-center gap-3">
        <ProgressBar
          label="Items done"
          fraction={completeCount / states.length}
          className="flex-1"
        />
        <Badge tone="brand" label={`${completeCount} of ${states.length}`} />
      </View>
      <RunItemList
        flow={flow}
        header={<RunIntroduction flow={flow} warning={warning} />}
        footer={
          <>
            <ExtraFiles files={draft.extraFiles} updateDraft={flow.updateDraft} />
            {canDiscard && <DiscardDraftButton draft={draft} />}
          </>
        }
      />
      <RunFooter flow={flow} />
    </>
  );
});

export function RunForm({
  headerAction,
  ...bodyProps
}: RunFormProps & { headerAction?: ReactNode }) {
  return (
    <TaskFrame task={bodyProps.initialDraft.task} headerAction={headerAction}>
      <RunFormBody {...bodyProps} />
    </TaskFrame>
  );
}
