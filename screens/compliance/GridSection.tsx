import type { ComplianceQuery, ComplianceReport } from '@sidetowel/shared';
import { ListRow } from '../../components/lists/ListRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { SectionTitle } from '../../components/SectionTitle';
import { useAppNavigation } from '../../hooks/useNavigation';
import { GridHeader } from './GridHeader';
import { GridRow } from './GridRow';
import { useGridColumns } from './useGridColumns';

const MAX_VISIBLE_LOCATIONS = 5;

/** The worst locations. The others are on their own screen, which is virtualized and searchable. */
export function GridSection({
  report,
  days,
}: Pick<ComplianceQuery, 'days'> & { report: ComplianceReport }) {
  const navigation = useAppNavigation();
  const { locations, periods, today } = report;
  const grid = useGridColumns(periods);
  const title =
    locations.length > 1 ? `By location and ${grid.periodUnit}` : `By ${grid.periodUnit}`;
  return (
    <>
      <SectionTitle title={title} />
      <RowGroup>
        <GridHeader grid={grid} today={today} />
        {locations.slice(0, MAX_VISIBLE_LOCATIONS).map(location => (
          <GridRow
            key={location.id}
            location={location}
            columns={grid.columns}
            days={days}
            today={today}
          />
        ))}
        {locations.length > MAX_VISIBLE_LOCATIONS && (
          <ListRow
            title={`See all ${locations.length} locations`}
            onPress={() => navigation.navigate('LocationGrid', { days })}
          />
        )}
      </RowGroup>
    </>
  );
}
