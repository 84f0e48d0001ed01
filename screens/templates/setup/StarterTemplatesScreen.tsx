import { FOOD_CODE_NOTE, listStarterTemplates, type Template } from '@sidetowel/shared';
import { useCallback, useMemo } from 'react';
import { RowGroup } from '../../../components/lists/RowGroup';
import type { QueryResult } from '../../../components/QueryFallback';
import { Typography } from '../../../components/Typography';
import { useLocations } from '../../../hooks/useLocations';
import { useAppNavigation } from '../../../hooks/useNavigation';
import { useNow } from '../../../hooks/useNow';
import { LocationsRow } from '../LocationsRow';
import { filterByIds, getEarliestToday } from '../template-locations';
import { OfferForm } from './OfferForm';
import { listStarterOffers, toStarterWrite } from './template-offers';
import { TemplatesLoader } from './TemplatesLoader';
import { useNewTemplateIds } from './useNewTemplateIds';
import { useOfferForm } from './useOfferForm';

const TITLE = 'Starter templates';

function StarterForm({ templates, query }: { templates: Template[]; query: QueryResult }) {
  const navigation = useAppNavigation();
  const now = useNow();
  const { locations, selectedLocation } = useLocations();
  const getNewTemplateId = useNewTemplateIds();
  const essentialStarters = listStarterTemplates(getEarliestToday(locations, now)).filter(
    starter => starter.isEssential,
  );

  const listOffers = useCallback(
    (currentTemplates: Template[], locationIds: string[]) =>
      listStarterOffers(currentTemplates, filterByIds(locations, locationIds), now),
    [locations, now],
  );
  const form = useOfferForm({
    initialValues: {
      locationIds: (selectedLocation ? [selectedLocation] : locations).map(({ id }) => id),
      selectedIds: templates.length === 0 ? essentialStarters.map(({ id }) => id) : [],
    },
    listOffers,
    toWrite: (offer, defersLateTasks, currentTemplates) => ({
      ...toStarterWrite(offer, defersLateTasks),
      id: getNewTemplateId(offer.id, currentTemplates),
    }),
    closeForm: navigation.goBack,
  });
  const { locationIds } = form.values;
  const offers = useMemo(
    () => listOffers(templates, locationIds),
    [listOffers, templates, locationIds],
  );

  return (
    <OfferForm
      title={TITLE}
      subtitle="You can edit every time, item and limit"
      form={form}
      offers={offers}
      query={query}
      header={
        <>
          {locations.length > 1 && (
            <RowGroup>
              <LocationsRow />
            </RowGroup>
          )}
          <Typography variant="caption" color="steel">
            {FOOD_CODE_NOTE} The freezer limit and the schedules are common practice, not the Code.
          </Typography>
        </>
      }
    />
  );
}

export function StarterTemplatesScreen() {
  return (
    <TemplatesLoader title={TITLE}>
      {(templates, query) => <StarterForm templates={templates} query={query} />}
    </TemplatesLoader>
  );
}
