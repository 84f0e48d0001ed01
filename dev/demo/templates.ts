import { listStarterTemplates, type CalendarDate, type Template } from '@sidetowel/shared';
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

const OMITTED_STARTER_TITLES = [
  'Cooling log',
  'Cooking and reheating temps',
  'Clean the ice machine',
];

/** Returns the ids of the ice machines. */
async function seedEquipment({ owner, locations }: DemoOrganization): Promise<string[]> {
  const iceMachineIds: string[] = [];
  for (const location of locations) {
    for (const fields of EQUIPMENT) {
      const { id } = await owner.post('/equipment', { ...fields, locationId: location.id });
      if (fields.type === 'Ice machine') iceMachineIds.push(id);
    }
  }
  return iceMachineIds;
}

export async function seedTemplates(
  organization: DemoOrganization,
  startDate: CalendarDate,
): Promise<Template[]> {
  const locationIds = organization.locations.map(location => location.id);
  const starters = listStarterTemplates(startDate).filter(
    ({ title }) => !OMITTED_STARTER_TITLES.includes(title),
  );
  const inputs = [
    ...starters.map(starter => ({ ...starter, locationIds })),
    {
      // Open all day, so that there is a task to try at any hour.
      title: 'Walk-in cooler temp',
      category: 'food_safety',
      instructions: 'Read the thermometer nearest the door.',
      items: [{ label: 'Walk-in cooler', type: 'temp', minTemp: 33, maxTemp: 41 }],
      recurrence: { type: 'daily' },
      dueTime: '23:30',
      defaultRole: 'staff',
      locationIds,
    },
    {
      title: 'Wipe the bin and rinse the air filter',
      category: 'equipment_pm',
      items: [
        { label: 'Bin and scoop sanitized', type: 'check' },
        { label: 'Air filter rinsed', type: 'check' },
      ],
      recurrence: { type: 'weekly', weekdays: [3] },
      dueTime: '15:00',
      equipmentIds: await seedEquipment(organization),
    },
  ];
  return Promise.all(inputs.map(input => organization.owner.post<Template>('/templates', input)));
}
