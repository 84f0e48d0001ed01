import { useCallback, useState } from 'react';
import { useRefocusEffect } from '../../hooks/useRefocusEffect';
import { useServices } from '../../hooks/useServices';

/**
 * The id for a run that has no saved draft, and the key of its form. It changes when the screen
 * regains focus: a notification can open a second form of the same task over this one, and stale
 * answers here must not overwrite what was saved or submitted there.
 */
export function useNewRunId(): string {
  const { device } = useServices();
  const [runId, setRunId] = useState(() => device.createUuid());
  useRefocusEffect(useCallback(() => setRunId(device.createUuid()), [device]));
  return runId;
}
