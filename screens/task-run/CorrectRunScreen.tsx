import { useState } from 'react';
import { StackScreen } from '../../components/layout/StackScreen';
import { QueryFallback } from '../../components/QueryFallback';
import { useRouteParams } from '../../hooks/useNavigation';
import { useServices, useSessionServices } from '../../hooks/useServices';
import { useTask } from '../../hooks/useTask';
import { useUser } from '../../hooks/useUser';
import { convertDraftUnit, createDraft, toDraftAnswers } from '../../services/drafts/run-draft';
import { useGetRunRecordQuery } from '../../store/endpoints/tasks';
import { RunForm } from './RunForm';

/** Reopens a done task. The form starts from the recorded answers; photos must be added again. */
export function CorrectRunScreen() {
  const { runId: correctsRunId, taskId } = useRouteParams<'CorrectRun'>();
  const { tempUnit } = useUser();
  const { device } = useServices();
  const { drafts } = useSessionServices();
  const { task, query: taskQuery } = useTask(taskId);
  const recordQuery = useGetRunRecordQuery(correctsRunId);
  const [runId] = useState(() => device.createUuid());
  const record = recordQuery.currentData;

  if (!task || !record)
    return (
      <StackScreen title="Correct a run">
        <QueryFallback query={task ? recordQuery : taskQuery} />
      </StackScreen>
    );

  const recordedTask = { ...task, templateVersion: record.templateVersion, items: record.items };
  const draft = drafts.findDraft(taskId, correctsRunId) ?? {
    ...createDraft(runId, recordedTask, tempUnit),
    answers: toDraftAnswers(record.answers, [], tempUnit),
    correctsRunId,
  };
  return <RunForm initialDraft={convertDraftUnit(draft, tempUnit)} />;
}
