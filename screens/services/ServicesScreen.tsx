import { getServiceStatus, type Service } from '@sidetowel/shared';
import { HardHatIcon } from '../../components/icons';
import { useAppNavigation } from '../../hooks/useNavigation';
import { useSearchServicesInfiniteQuery } from '../../store/endpoints/services';
import { groupByAttention } from '../facility/group-by-attention';
import { RecordListScreen } from '../facility/RecordListScreen';
import { useLocalToday } from '../facility/useLocalToday';
import { useSearchableList } from '../facility/useSearchableList';
import { ServiceRow } from './ServiceRow';

export function ServicesScreen() {
  const navigation = useAppNavigation();
  const getToday = useLocalToday();
  const list = useSearchableList<Service>({
    useListQuery: useSearchServicesInfiniteQuery,
    getSearchValues: service => [service.category, service.vendor?.name],
  });
  const needsAttention = (service: Service) =>
    getServiceStatus(service, getToday(service.locationId)) !== 'scheduled';

  return (
    <RecordListScreen
      title="Services"
      recordType="service"
      searchLabel="Search services"
      list={list}
      sections={groupByAttention(list.items, needsAttention)}
      renderItem={(service, locationName) => (
        <ServiceRow
          service={service}
          today={getToday(service.locationId)}
          locationName={locationName}
        />
      )}
      addAction={{ label: 'Add a service', onPress: () => navigation.navigate('ServiceForm', {}) }}
      emptyMessage={{
        icon: HardHatIcon,
        title: 'No services yet',
        message: 'Add hood cleaning, pest control and inspections to be reminded in time.',
      }}
    />
  );
}
