import { getWindowRange, matchesSearch } from '@sidetowel/shared';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { SearchField } from '../../components/forms/TextField';
import { StackScreen } from '../../components/layout/StackScreen';
import { GroupedList } from '../../components/lists/GroupedList';
import { joinDetails } from '../../components/lists/ListRow';
import { NoMatchMessage } from '../../components/lists/NoMatchMessage';
import { QueryFallback } from '../../components/QueryFallback';
import { useRouteParams } from '../../hooks/useNavigation';
import { formatDayRange } from './compliance-text';
import { GridHeader } from './GridHeader';
import { GridRow } from './GridRow';
import { useComplianceReport } from './useComplianceReport';
import { useGridColumns } from './useGridColumns';

export function LocationGridScreen() {
  const { days } = useRouteParams<'LocationGrid'>();
  const { query, report } = useComplianceReport({ days });
  const grid = useGridColumns(report?.periods ?? []);
  const [searchText, setSearchText] = useState('');
  const sections = useMemo(
    () => [
      { items: report?.locations.filter(({ name }) => matchesSearch(name, searchText)) ?? [] },
    ],
    [report, searchText],
  );
  const rangeText = report && formatDayRange(getWindowRange(days), report.today);

  return (
    <StackScreen
      title="Compare locations"
      subtitle={joinDetails('Lowest first', rangeText)}
      query={query}
    >
      {report ? (
        <>
          <View className="px-page">
            <SearchField label="Search locations" value={searchText} onChangeText={setSearchText} />
            <GridHeader grid={grid} today={report.today} />
          </View>
          <GroupedList
            query={query}
            sections={sections}
            renderItem={location => (
              <GridRow
                location={location}
                columns={grid.columns}
                days={days}
                today={report.today}
              />
            )}
            emptyMessage={<NoMatchMessage onClearFilters={() => setSearchText('')} />}
          />
        </>
      ) : (
        <QueryFallback query={query} />
      )}
    </StackScreen>
  );
}
