import { FallbackScreen } from '../../components/layout/FallbackScreen';
import { useRouteParams } from '../../hooks/useNavigation';
import { useSessionServices } from '../../hooks/useServices';
import { useTask } from '../../hooks/useTask';
import { useUser } from '../../hooks/useUser';
import { convertDraftUnit, createDraft, toDraftAnswers } from '../../services/drafts/run-draft';
import { useGetRunRecordQuery } from '../../store/endpoints/tasks';
import { RunForm } from './RunForm';
import { useNewRunId } from './useNewRunId';

/** Reopens a done task from its recorded answers. Readings and photos are never prefilled. */
export function CorrectRunScreen() {
  const { runId: correctsRunId, taskId } = useRouteParams<'CorrectRun'>();
  const { tempUnit } = useUser();
  const { drafts } = useSessionServices();
  const { task, query: taskQuery } = useTask(taskId);
  const recordQuery = useGetRunRecordQuery(correctsRunId);
  const runId = useNewRunId();
  const record = recordQuery.currentData;

  if (!task || !record)
    return <FallbackScreen title="Correct a run" query={task ? recordQuery : taskQuery} />;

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
    <RunForm
      key={runId}
      initialDraft={convertDraftUnit(draft, tempUnit)}
      previousReadings={previousReadings}
    />
  );
}
