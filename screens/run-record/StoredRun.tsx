import type { RunOutcome, RunRecord } from '@sidetowel/shared';
import { RowGroup } from '../../components/lists/RowGroup';
import { Notice } from '../../components/Notice';
import { RunFlagBadges } from '../../components/RunFlagBadges';
import { SectionTitle } from '../../components/SectionTitle';
import { useAppNavigation } from '../../hooks/useNavigation';
import type { LocalFile } from '../../services/local-file';
import { AuthorRow } from './AuthorRow';
import { RunAnswers } from './RunAnswers';

const OUTCOME_EXPLANATIONS: Partial<Record<RunOutcome, string>> = {
  duplicate: 'Another run had already completed this task. This one is kept on record.',
  too_early: 'This was submitted before the task opened, so it does not complete the task.',
  after_miss: 'This was recorded after the task was missed. The task stays missed.',
};

interface StoredRunProps {
  record: RunRecord;
  /** This phone's own copies, which are shown in place of the server's. */
  localFiles: LocalFile[];
}

/** A run as the server has it. */
export function StoredRun({ record, localFiles }: StoredRunProps) {
  const navigation = useAppNavigation();
  const explanation = record.reason
    ? `Reason for the correction: ${record.reason}`
    : OUTCOME_EXPLANATIONS[record.outcome];
  return (
    <>
      <RowGroup>
        <AuthorRow run={record}>
          <RunFlagBadges run={record} />
        </AuthorRow>
      </RowGroup>
      {explanation ? <Notice message={explanation} /> : null}
      <RunAnswers
        items={record.items}
        answers={record.answers}
        files={record.attachments.map(
          attachment => localFiles.find(file => file.id === attachment.id) ?? attachment,
        )}
        onOpenChart={itemId => navigation.push('ReadingChart', { runId: record.id, itemId })}
      />
      {record.otherRuns.length > 0 && <SectionTitle title="Other runs of this task" />}
      <RowGroup>
        {record.otherRuns.map(run => (
          <AuthorRow
            key={run.id}
            run={run}
            onPress={() => navigation.push('RunRecord', { runId: run.id })}
          >
            <RunFlagBadges run={run} />
          </AuthorRow>
        ))}
      </RowGroup>
    </>
  );
}
