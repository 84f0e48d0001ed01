import {
  findStandardServiceCategory,
  formatPhone,
  OTHER_SERVICE_CATEGORY,
  SERVICE_CATEGORIES,
  type Vendor,
} from '@sidetowel/shared';
import { useState } from 'react';
import { Chip, ChipRow } from '../../components/Chip';
import { PhoneIcon } from '../../components/icons';
import { joinDetails, ListRow } from '../../components/lists/ListRow';
import { Typography } from '../../components/Typography';
import { useLocations } from '../../hooks/useLocations';
import { useAppNavigation, useRouteParams } from '../../hooks/useNavigation';
import { useSearchVendorsInfiniteQuery } from '../../store/endpoints/vendors';
import { RecordListScreen } from '../facility/RecordListScreen';
import { getServiceCategoryIcon } from '../facility/service-category-icons';
import { useSearchableList } from '../facility/useSearchableList';
import { CallButton } from './CallButton';

function toCategoryFilter(category: string): string {
  return findStandardServiceCategory(category) ?? OTHER_SERVICE_CATEGORY;
}

/** `initialCategory` comes first, so that its chip is in view without scrolling. */
function listCategoryFilters(initialCategory: string | undefined): (string | undefined)[] {
  return [...new Set([undefined, initialCategory, ...SERVICE_CATEGORIES, OTHER_SERVICE_CATEGORY])];
}

export function FindVendorScreen() {
  const navigation = useAppNavigation();
  const params = useRouteParams<'FindVendor'>();
  const { locationsById, selectedLocation } = useLocations();
  const location = params ? locationsById.get(params.locationId) : selectedLocation;
  const initialCategory = params && toCategoryFilter(params.category);
  const [category, setCategory] = useState(initialCategory);

  const list = useSearchableList<Vendor>({
    useListQuery: useSearchVendorsInfiniteQuery,
    locationId: location?.id,
    getSearchValues: vendor => [vendor.name, vendor.category, vendor.city],
    filters: { category },
    matchesFilters: vendor => !category || toCategoryFilter(vendor.category) === category,
  });

  return (
    <RecordListScreen
      title="Find Vendor"
      subtitle={location && joinDetails(location.name, location.city)}
      recordType="vendor"
      searchLabel="Search vendors"
      list={list}
      sections={[
        { title: 'Your vendors', items: list.items.filter(vendor => vendor.orgId !== null) },
        { title: 'Directory', items: list.items.filter(vendor => vendor.orgId === null) },
      ]}
      renderItem={vendor => (
        <ListRow
          title={vendor.name}
          titleLineCount={2}
          subtitle={joinDetails(vendor.category, !location && vendor.city)}
          icon={getServiceCategoryIcon(vendor.category)}
          accessory={<CallButton vendor={vendor} size="small" />}
          onPress={() => navigation.navigate('VendorDetail', { vendorId: vendor.id })}
        >
          <Typography variant="label">{formatPhone(vendor.phone)}</Typography>
        </ListRow>
      )}
      filterChips={
        <ChipRow>
          {listCategoryFilters(initialCategory).map(filter => (
            <Chip
              key={filter ?? 'all'}
              label={filter ?? 'All'}
              role="radio"
              isSelected={filter === category}
              onPress={() => setCategory(filter)}
            />
          ))}
        </ChipRow>
      }
      addAction={{
        label: 'Add a vendor',
        onPress: () => navigation.navigate('VendorForm', { category, locationId: location?.id }),
      }}
      emptyMessage={{
        icon: PhoneIcon,
        title: 'No vendors found – add one',
        message: 'Anyone on your team can then call them with one tap.',
      }}
      isLookup
    />
  );
}
