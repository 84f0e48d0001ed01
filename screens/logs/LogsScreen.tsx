import { getReferenceDate, type LogFilters } from '@sidetowel/shared';
import { useMemo, useState } from 'react';
import { ActionButton } from '../../components/ActionButton';
import { ScrollTextIcon, ShareIcon } from '../../components/icons';
import { TabScreen, TabTitle } from '../../components/layout/TabScreen';
import { GroupedList } from '../../components/lists/GroupedList';
import { NoMatchMessage } from '../../components/lists/NoMatchMessage';
import { StatusMessage } from '../../components/StatusMessage';
import { useLocations } from '../../hooks/useLocations';
import { useNow } from '../../hooks/useNow';
import { usePolling } from '../../hooks/usePolling';
import { useRefocusEffect } from '../../hooks/useRefocusEffect';
import { useRunsMissingFromQuery } from '../../hooks/useRunsMissingFromQuery';
import { useListLogsInfiniteQuery } from '../../store/endpoints/logs';
import { ExportNotice } from './ExportNotice';
import { groupEntriesByDate } from './log-sections';
import { LogFilterControls } from './LogFilterControls';
import { LogRow } from './LogRow';
import { QueuedRunsSection } from './QueuedRunsSection';
import { useLogExport } from './useLogExport';

export function LogsScreen() {
  const now = useNow();
  const { locations, selectedLocation } = useLocations();
  const today = getReferenceDate(selectedLocation ? [selectedLocation] : locations, now);
  const [chosenFilters, setChosenFilters] = useState<LogFilters>({});
  const filters = {
    ...chosenFilters,
    locationId: chosenFilters.locationId ?? selectedLocation?.id,
  };
  const query = useListLogsInfiniteQuery(filters, usePolling());
  useRefocusEffect(query.refetch);
  const { exportState, exportLogs } = useLogExport(filters, today);

  const pages = query.currentData?.pages;
  const entries = useMemo(() => pages?.flatMap(page => page.items) ?? [], [pages]);
  const isEmpty = pages !== undefined && entries.length === 0;
  const sections = useMemo(() => groupEntriesByDate(entries, today), [entries, today]);
  const queuedRuns = useRunsMissingFromQuery(query).filter(
    ({ run, task }) =>
      (!filters.locationId || task.locationId === filters.locationId) &&
      (!filters.templateId || task.templateId === filters.templateId) &&
      !entries.some(entry => entry.id === run.id),
  );

  const exportButton = (
    <ActionButton
      label="Export CSV"
      size="small"
      icon={ShareIcon}
      isLoading={exportState.status === 'downloading'}
      onPress={exportLogs}
    />
  );

  return (
    <TabScreen query={query}>
      <GroupedList
        query={query}
        sections={sections}
        renderItem={entry => (
          <LogRow
            entry={entry}
            showsLocation={entry.locationId !== selectedLocation?.id}
            now={now}
          />
        )}
        header={
          <>
            <TabTitle title="Logs" action={!isEmpty && exportButton} />
            <LogFilterControls filters={chosenFilters} today={today} onChange={setChosenFilters} />
            <ExportNotice state={exportState} onRetry={exportLogs} />
            <QueuedRunsSection queuedRuns={queuedRuns} now={now} />
          </>
        }
        emptyMessage={
          Object.values(chosenFilters).some(Boolean) ? (
            <NoMatchMessage onClearFilters={() => setChosenFilters({})} />
          ) : (
            <StatusMessage
              icon={ScrollTextIcon}
              title="Nothing on record yet"
              message="Once a finished task is sent, it is kept here with who did it and when."
            />
          )
        }
      />
    </TabScreen>
  );
}
