import type { DemoOrganization } from './organization';

const EQUIPMENT = [
  {
    name: 'Walk-in cooler',
    type: 'Refrigeration',
    installDate: '2021-04-12',
    notes: 'The condenser is on the roof. The key is in the office.',
  },
  { name: 'Reach-in freezer', type: 'Freezer', installDate: '2023-09-05' },
  {
    name: 'Bar ice machine',
    type: 'Ice machine',
    installDate: '2022-06-20',
    notes: 'Use nickel-safe cleaner only.',
  },
  { name: 'Dish machine', type: 'Dishwashing', installDate: '2020-11-02' },
  { name: 'Main hood', type: 'Ventilation' },
];

/** Returns the ids of the ice machines. */
export async function seedEquipment({ owner, locations }: DemoOrganization): Promise<string[]> {
  const iceMachineIds: string[] = [];
  for (const location of locations) {
    for (const fields of EQUIPMENT) {
      const { id } = await owner.post('/equipment', { ...fields, locationId: location.id });
      if (fields.type === 'Ice machine') iceMachineIds.push(id);
    }
  }
  return iceMachineIds;
}
