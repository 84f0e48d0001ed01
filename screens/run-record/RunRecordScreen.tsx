import { useRouteParams } from '../../hooks/useNavigation';
import { RunRecordView } from './RunRecordView';

export function RunRecordScreen() {
  const { runId } = useRouteParams<'RunRecord'>();
  return <RunRecordView runId={runId} />;
}
