import { listStarterTemplates, type CalendarDate, type Template } from '@sidetowel/shared';
import { seedEquipment } from './equipment';
import type { DemoOrganization } from './organization';

const OMITTED_STARTER_TITLES = [
  'Cooling log',
  'Cooking and reheating temps',
  'Clean the ice machine',
];

export async function seedTemplates(
  organization: DemoOrganization,
  startDate: CalendarDate,
): Promise<Template[]> {
  const locationIds = organization.locations.map(location => location.id);
  const starters = listStarterTemplates(startDate).filter(
    ({ title }) => !OMITTED_STARTER_TITLES.includes(title),
  );
  const inputs = [
    // A starter's `id` is a slug, and the API accepts only a UUID.
    ...starters.map(starter => ({ ...starter, id: undefined, locationIds })),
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
