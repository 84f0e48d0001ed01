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

/** Reopens a done task from its recorded answers. Readings and photos are never prefilled. */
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

  const { templateVersion, items, answers } = record;
  const recordedTask = { ...task, queuedRun: undefined, templateVersion, items };
  const previousReadings = Object.fromEntries(
    answers.flatMap(({ itemId, value }) => (typeof value === 'number' ? [[itemId, value]] : [])),
  );
  const keptAnswers = answers.filter(({ itemId }) => !(itemId in previousReadings));
  const draft = drafts.findDraft(taskId, correctsRunId) ?? {
    ...createDraft(runId, recordedTask, tempUnit),
    answers: toDraftAnswers(keptAnswers, [], tempUnit),
    correctsRunId,
  };
  return (
    <RunForm initialDraft={convertDraftUnit(draft, tempUnit)} previousReadings={previousReadings} />
  );
}
