import {
  canManage,
  findNextDate,
  formatDate,
  formatRecurrence,
  getWindowEndDate,
  type Equipment,
  type Template,
} from '@sidetowel/shared';
import { RepeatIcon } from '../../components/icons';
import { joinDetails, ListRow } from '../../components/lists/ListRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { Notice } from '../../components/Notice';
import { SectionTitle } from '../../components/SectionTitle';
import { useLocations } from '../../hooks/useLocations';
import { useAppNavigation } from '../../hooks/useNavigation';
import { useUser } from '../../hooks/useUser';
import { useListTemplatesQuery } from '../../store/endpoints/templates';
import { useLocalToday } from '../facility/useLocalToday';

/** The linked templates. They show a next date that is too far ahead to have a task yet. */
export function MaintenancePlan({ equipment }: { equipment: Equipment }) {
  const navigation = useAppNavigation();
  const canEdit = canManage(useUser());
  const location = useLocations().locationsById.get(equipment.locationId);
  const getToday = useLocalToday();
  const { data: allTemplates } = useListTemplatesQuery();
  if (!allTemplates) return null;

  const templates = allTemplates.filter(
    template => !template.archived && template.equipmentIds.includes(equipment.id),
  );

  function describeNextDate(template: Template): string {
    const today = getToday(equipment.locationId);
    const nextDate = location && findNextDate(template, location, today);
    return nextDate && nextDate > getWindowEndDate(today)
      ? `Next ${formatDate(nextDate, 'withYear')}`
      : '';
  }

  return (
    <>
      <SectionTitle title="Maintenance" />
      {templates.length === 0 && (
        <Notice message="Nothing is scheduled yet. Filter changes and deep cleans belong here." />
      )}
      <RowGroup>
        {templates.map(template => (
          <ListRow
            key={template.id}
            icon={RepeatIcon}
            title={template.title}
            subtitle={joinDetails(
              formatRecurrence(template.recurrence),
              describeNextDate(template),
            )}
            onPress={
              canEdit
                ? () => navigation.navigate('TemplateEditor', { templateId: template.id })
                : undefined
            }
          />
        ))}
      </RowGroup>
    </>
  );
}
