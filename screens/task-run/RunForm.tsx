import { MAX_ATTACHMENTS } from '@sidetowel/shared';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { AddFileButton } from '../../components/files/AddFileButton';
import { FileRow } from '../../components/files/FileRow';
import { TextField } from '../../components/forms/TextField';
import { RowGroup } from '../../components/lists/RowGroup';
import { Notice } from '../../components/Notice';
import { ProgressBar } from '../../components/ProgressBar';
import { useFeedback } from '../../hooks/useFeedback';
import { useAppNavigation } from '../../hooks/useNavigation';
import { findReasonError, isComplete } from './run-progress';
import { RunFooter } from './RunFooter';
import { RunItemList } from './RunItemList';
import { TaskFrame } from './TaskFrame';
import type { DraftFormOptions } from './useDraftForm';
import { useRunFlow, type RunFlow } from './useRunFlow';

interface RunFormProps extends Omit<DraftFormOptions, 'onSubmitted'> {
  warning?: string | null;
  headerAction?: ReactNode;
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

function ExtraFiles({ flow }: { flow: RunFlow }) {
  const { extraFiles } = flow.draft;
  return (
    <>
      <RowGroup>
        {extraFiles.map(file => (
          <FileRow
            key={file.id}
            file={file}
            onRemove={() =>
              flow.updateDraft({ extraFiles: extraFiles.filter(other => other !== file) })
            }
          />
        ))}
      </RowGroup>
      {extraFiles.length < MAX_ATTACHMENTS && (
        <AddFileButton onPicked={file => flow.updateDraft({ extraFiles: [...extraFiles, file] })} />
      )}
    </>
  );
}

export function RunForm({ warning, headerAction, ...formOptions }: RunFormProps) {
  const navigation = useAppNavigation();
  const { showToast } = useFeedback();
  const flow = useRunFlow({
    ...formOptions,
    onSubmitted() {
      showToast('Recorded');
      navigation.goBack();
    },
  });
  const completeCount = flow.states.filter(isComplete).length;

  return (
    <TaskFrame
      task={flow.draft.task}
      headerAction={
        <>
          <Badge tone="brand" label={`${completeCount} of ${flow.states.length}`} />
          {headerAction}
        </>
      }
    >
      <ProgressBar
        label="Items done"
        fraction={completeCount / flow.states.length}
        className="mx-page mb-3"
      />
      <RunItemList
        flow={flow}
        header={<RunIntroduction flow={flow} warning={warning} />}
        footer={<ExtraFiles flow={flow} />}
      />
      <RunFooter flow={flow} />
    </TaskFrame>
  );
}
