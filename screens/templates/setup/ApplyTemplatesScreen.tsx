import type { Template } from '@sidetowel/shared';
import { useCallback, useMemo } from 'react';
import type { QueryResult } from '../../../components/QueryFallback';
import { Typography } from '../../../components/Typography';
import { useLocations } from '../../../hooks/useLocations';
import { useAppNavigation, useRouteParams } from '../../../hooks/useNavigation';
import { useNow } from '../../../hooks/useNow';
import { useUser } from '../../../hooks/useUser';
import { OfferForm } from './OfferForm';
import { listLocationOffers, toLocationWrite } from './template-offers';
import { TemplatesLoader } from './TemplatesLoader';
import { useOfferForm } from './useOfferForm';

const TITLE = 'Choose templates';

function ApplyTemplatesForm({ templates, query }: { templates: Template[]; query: QueryResult }) {
  const navigation = useAppNavigation();
  const { locationId } = useRouteParams<'ApplyTemplates'>();
  const user = useUser();
  const now = useNow();
  const { locations, locationsById } = useLocations();

  const listOffers = useCallback(
    (currentTemplates: Template[]) =>
      listLocationOffers(currentTemplates, locationId, { user, locations, now }),
    [locationId, user, locations, now],
  );
  const offers = useMemo(() => listOffers(templates), [listOffers, templates]);
  const isUsedEverywhere = ({ locationIds }: Template) =>
    locations.every(({ id }) => id === locationId || locationIds.includes(id));
  const openDashboard = () => navigation.popTo('Tabs', { screen: 'Dashboard' });

  const form = useOfferForm({
    initialValues: {
      locationIds: [locationId],
      selectedIds: offers.filter(offer => isUsedEverywhere(offer.template)).map(({ id }) => id),
    },
    listOffers,
    toWrite: toLocationWrite,
    closeForm: openDashboard,
  });

  return (
    <OfferForm
      title={TITLE}
      subtitle={locationsById.get(locationId)?.name}
      form={form}
      offers={offers}
      query={query}
      onSkip={openDashboard}
      header={
        <Typography color="steel">
          Choose the templates that this location follows too. They stay shared, so one edit reaches
          every location.
        </Typography>
      }
    />
  );
}

export function ApplyTemplatesScreen() {
  return (
    <TemplatesLoader title={TITLE}>
      {(templates, query) => <ApplyTemplatesForm templates={templates} query={query} />}
    </TemplatesLoader>
  );
}
