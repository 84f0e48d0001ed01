import { canManage } from '@sidetowel/shared';
import { useEffect } from 'react';
import { useLocations } from '../../hooks/useLocations';
import { useNow } from '../../hooks/useNow';
import { useIsOnline } from '../../hooks/useQueuedRuns';
import { useAppDispatch } from '../../hooks/useStore';
import { useUser } from '../../hooks/useUser';
import { documentsApi } from '../../store/endpoints/documents';
import { equipmentApi } from '../../store/endpoints/equipment';
import { logsApi } from '../../store/endpoints/logs';
import { servicesApi } from '../../store/endpoints/services';
import { templatesApi } from '../../store/endpoints/templates';
import { vendorsApi } from '../../store/endpoints/vendors';

const MAX_AGE_SECONDS = 60 * 60;

/** With a number, `forceRefetch` requests a list only if it is missing or older than that. */
const PREFETCH_OPTIONS = { subscribe: false, forceRefetch: MAX_AGE_SECONDS };

/** Caches the selected location's lists, so that they open offline without an earlier visit. */
export function ListPrefetcher() {
  const dispatch = useAppDispatch();
  const now = useNow();
  const isOnline = useIsOnline();
  const hasTemplatesTab = canManage(useUser());
  const locationId = useLocations().selectedLocation?.id;

  // `now` repeats the age check every minute.
  useEffect(() => {
    if (!isOnline) return;
    const filters = { locationId };
    void dispatch(documentsApi.endpoints.searchDocuments.initiate(filters, PREFETCH_OPTIONS));
    void dispatch(servicesApi.endpoints.searchServices.initiate(filters, PREFETCH_OPTIONS));
    void dispatch(equipmentApi.endpoints.searchEquipment.initiate(filters, PREFETCH_OPTIONS));
    void dispatch(vendorsApi.endpoints.searchVendors.initiate(filters, PREFETCH_OPTIONS));
    void dispatch(logsApi.endpoints.listLogs.initiate(filters, PREFETCH_OPTIONS));
    if (hasTemplatesTab)
      void dispatch(templatesApi.endpoints.listTemplates.initiate(undefined, PREFETCH_OPTIONS));
  }, [dispatch, now, isOnline, hasTemplatesTab, locationId]);

  return null;
}
