import { getWindowRange, matchesSearch } from '@sidetowel/shared';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { SearchField } from '../../components/forms/TextField';
import { FallbackScreen } from '../../components/layout/FallbackScreen';
import { StackScreen } from '../../components/layout/StackScreen';
import { GroupedList } from '../../components/lists/GroupedList';
import { joinDetails } from '../../components/lists/ListRow';
import { NoMatchMessage } from '../../components/lists/NoMatchMessage';
import { useRouteParams } from '../../hooks/useNavigation';
import { formatDayRange } from './compliance-text';
import { GridHeader } from './GridHeader';
import { GridRow } from './GridRow';
import { useComplianceReport } from './useComplianceReport';
import { useGridColumns } from './useGridColumns';

const TITLE = 'Compare locations';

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
  if (!report) return <FallbackScreen title={TITLE} query={query} />;

  const rangeText = formatDayRange(getWindowRange(days), report.today);
  return (
    <StackScreen title={TITLE} subtitle={joinDetails('Lowest first', rangeText)} query={query}>
      <View className="px-page">
        <SearchField label="Search locations" value={searchText} onChangeText={setSearchText} />
        <GridHeader grid={grid} today={report.today} />
      </View>
      <GroupedList
        query={query}
        sections={sections}
        renderItem={location => (
          <GridRow location={location} columns={grid.columns} days={days} today={report.today} />
        )}
        emptyMessage={<NoMatchMessage onClearFilters={() => setSearchText('')} />}
      />
    </StackScreen>
  );
}
