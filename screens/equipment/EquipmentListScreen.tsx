import type { Equipment } from '@sidetowel/shared';
import { RefrigeratorIcon } from '../../components/icons';
import { joinDetails, ListRow } from '../../components/lists/ListRow';
import { useAppNavigation } from '../../hooks/useNavigation';
import { useSearchEquipmentInfiniteQuery } from '../../store/endpoints/equipment';
import { RecordListScreen } from '../facility/RecordListScreen';
import { RowCaption } from '../facility/RowCaption';
import { useSearchableList } from '../facility/useSearchableList';
import { getEquipmentIcon } from './equipment-types';

export function EquipmentListScreen() {
  const navigation = useAppNavigation();
  const list = useSearchableList<Equipment>({
    useListQuery: useSearchEquipmentInfiniteQuery,
    getSearchValues: equipment => [equipment.name, equipment.type],
  });

  return (
    <RecordListScreen
      title="Equipment"
      recordType="equipment"
      searchLabel="Search equipment"
      list={list}
      sections={[
        { title: 'In service', items: list.items.filter(equipment => !equipment.retired) },
        { title: 'Retired', items: list.items.filter(equipment => equipment.retired) },
      ]}
      renderItem={({ id, name, type, installDate, retired }, locationName) => (
        <ListRow
          title={name}
          titleLineCount={2}
          subtitle={joinDetails(type, installDate && `Since ${installDate.slice(0, 4)}`)}
          icon={getEquipmentIcon(type)}
          tone={retired ? 'neutral' : 'brand'}
          onPress={() => navigation.navigate('EquipmentDetail', { equipmentId: id })}
        >
          <RowCaption text={locationName} />
        </ListRow>
      )}
      addAction={{
        label: 'Add your equipment',
        onPress: () => navigation.navigate('EquipmentForm', {}),
      }}
      emptyMessage={{
        icon: RefrigeratorIcon,
        title: 'No equipment yet',
        message: 'Add coolers, fryers and ice machines to schedule their maintenance.',
      }}
    />
  );
}
