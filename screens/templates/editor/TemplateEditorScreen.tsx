import { skipToken } from '@reduxjs/toolkit/query';
import { canManageLocations } from '@sidetowel/shared';
import { FallbackScreen } from '../../../components/layout/FallbackScreen';
import { useDefaultLocationId } from '../../../hooks/useDefaultLocationId';
import { useLocations } from '../../../hooks/useLocations';
import { useRouteParams } from '../../../hooks/useNavigation';
import { useNow } from '../../../hooks/useNow';
import { useUser } from '../../../hooks/useUser';
import { useListEquipmentQuery } from '../../../store/endpoints/equipment';
import { useGetTemplateQuery, useListTemplatesQuery } from '../../../store/endpoints/templates';
import { filterByIds, getEarliestToday } from '../template-locations';
import { ReadOnlyTemplate } from './ReadOnlyTemplate';
import { createBlankValues, toDuplicateValues, toTemplateValues } from './template-form';
import { TemplateForm } from './TemplateForm';

function NewTemplateEditor({ equipmentId }: { equipmentId?: string }) {
  const now = useNow();
  const { locations } = useLocations();
  const defaultLocationId = useDefaultLocationId();
  const equipment = useListEquipmentQuery().data;
  const location = locations.find(({ id }) => id === defaultLocationId);
  const today = getEarliestToday(location ? [location] : locations, now);
  return (
    <TemplateForm
      initialValues={createBlankValues(today, location?.id, equipmentId)}
      equipment={equipment}
    />
  );
}

function StoredTemplateEditor({
  templateId,
  isDuplicate,
}: {
  templateId: string;
  isDuplicate?: boolean;
}) {
  const user = useUser();
  const now = useNow();
  const { locations } = useLocations();
  const equipmentQuery = useListEquipmentQuery();
  const equipment = equipmentQuery.data;
  // The list is cached for offline use. A template that it lacks is requested by id, for its 403 or 404.
  const query = useListTemplatesQuery();
  const listedTemplate = query.data?.find(({ id }) => id === templateId);
  const fallbackQuery = useGetTemplateQuery(listedTemplate ? skipToken : templateId);
  const template = listedTemplate ?? fallbackQuery.currentData;

  if (!template || (isDuplicate && template.equipmentIds.length > 0 && !equipment)) {
    return <FallbackScreen title="Template" query={template ? equipmentQuery : fallbackQuery} />;
  }

  const today = getEarliestToday(filterByIds(locations, template.locationIds), now);
  if (isDuplicate) {
    const equipmentIds = equipment?.filter(piece => !piece.retired).map(piece => piece.id) ?? [];
    return (
      <TemplateForm
        initialValues={toDuplicateValues(template, today, user, equipmentIds)}
        equipment={equipment}
        query={query}
      />
    );
  }
  if (!canManageLocations(user, template.locationIds)) {
    return <ReadOnlyTemplate template={template} query={query} />;
  }
  return (
    <TemplateForm
      template={template}
      initialValues={toTemplateValues(template, today)}
      equipment={equipment}
      query={query}
    />
  );
}

export function TemplateEditorScreen() {
  const { templateId, isDuplicate, equipmentId } = useRouteParams<'TemplateEditor'>() ?? {};
  return templateId ? (
    <StoredTemplateEditor templateId={templateId} isDuplicate={isDuplicate} />
  ) : (
    <NewTemplateEditor equipmentId={equipmentId} />
  );
}
