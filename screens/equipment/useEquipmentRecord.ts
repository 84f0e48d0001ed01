import { skipToken } from '@reduxjs/toolkit/query';
import { selectListedEquipment, useGetEquipmentQuery } from '../../store/endpoints/equipment';
import { useAvailableRecord } from '../facility/useAvailableRecord';

export function useEquipmentRecord(id: string | undefined) {
  const query = useGetEquipmentQuery(id ?? skipToken);
  const equipment = useAvailableRecord(query, state => selectListedEquipment(state, id));
  return { query, equipment };
}
