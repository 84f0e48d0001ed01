import {
  COMPLIANCE_COUNT_FILTERS,
  getWindowRange,
  type ComplianceQuery,
  type ComplianceReport,
  type MissedTemplate,
} from '@sidetowel/shared';
import { CATEGORY_ICONS } from '../../components/domain-icons';
import { formatCount } from '../../components/format-count';
import { CircleCheckIcon } from '../../components/icons';
import { joinDetails, ListRow } from '../../components/lists/ListRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { SectionTitle } from '../../components/SectionTitle';
import { useDrillDown } from './useDrillDown';

function describeLocations({ locationIds }: MissedTemplate, report: ComplianceReport) {
  if (locationIds.length > 1) return `${locationIds.length} locations`;
  return report.locations.find(location => location.id === locationIds[0])?.name;
}

export function MostMissedSection({
  report,
  locationId,
  days,
}: ComplianceQuery & { report: ComplianceReport }) {
  const openTasks = useDrillDown(report.today);
  const filters = { locationId, ...getWindowRange(days), ...COMPLIANCE_COUNT_FILTERS.missed };
  return (
    <>
      <SectionTitle title="Most missed" />
      <RowGroup>
        {report.mostMissed.map(template => (
          <ListRow
            key={template.id}
            title={template.title}
            subtitle={joinDetails(
              describeLocations(template, report),
              `missed ${formatCount(template.missedCount)} of ${formatCount(template.dueCount)}`,
            )}
            icon={CATEGORY_ICONS[template.category]}
            tone="danger"
            onPress={() => openTasks({ ...filters, templateId: template.id }, template.title)}
          />
        ))}
        {report.mostMissed.length === 0 && (
          <ListRow
            title={`Nothing missed in the last ${days} days`}
            icon={CircleCheckIcon}
            tone="neutral"
          />
        )}
      </RowGroup>
    </>
  );
}
