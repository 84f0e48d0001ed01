import { createCheckItem, createOptionalItem, type StarterTemplate } from './starter-template';

const MAINTENANCE_JOB = {
  category: 'equipment_pm',
  dueTime: '15:00',
  opensHoursBefore: 72,
  defaultRole: 'manager',
} as const;

export const MAINTENANCE_STARTERS: StarterTemplate[] = [
  {
    ...MAINTENANCE_JOB,
    id: 'filters',
    title: 'Filters and coils',
    instructions:
      'Switch each unit off before you open it. This interval is a starting point: follow the maker’s manual.',
    recurrence: { type: 'every_n_days', interval: 30 },
    startOffsetDays: 4,
    items: [
      createCheckItem('Heating and cooling air filters changed'),
      createCheckItem('Cooler and freezer condenser coils brushed'),
      createCheckItem('Water filters checked, and changed if due'),
      createCheckItem('Every unit is back on'),
      createOptionalItem('Photo of the new filter', 'photo'),
    ],
  },
  {
    ...MAINTENANCE_JOB,
    id: 'drains',
    title: 'Floor drains',
    instructions:
      'Do this while no food is out. Wear gloves and eye protection, and use tools kept only for drains.',
    recurrence: { type: 'every_n_days', interval: 30 },
    startOffsetDays: 8,
    items: [
      createCheckItem('Covers and baskets emptied and scrubbed'),
      createCheckItem('Each drain snaked and flushed'),
      createCheckItem('Floor around each drain cleaned and sanitized'),
      createOptionalItem('Drains that are still slow or smell', 'text'),
    ],
  },
  {
    ...MAINTENANCE_JOB,
    id: 'ice-machine',
    title: 'Clean the ice machine',
    instructions:
      'Use the cleaner and sanitizer that the maker’s manual names, and never mix them. Clean more often if the manual says so, or if you see scale or slime.',
    recurrence: { type: 'every_n_days', interval: 180 },
    opensHoursBefore: 168,
    startOffsetDays: 12,
    items: [
      createCheckItem('All ice thrown away'),
      createCheckItem('Cleaning cycle run and rinsed'),
      createCheckItem('Removable parts scrubbed and sanitized'),
      createCheckItem('Bin and scoop sanitized and air dried'),
      createCheckItem('First new batch of ice thrown away'),
      createOptionalItem('Photo inside the bin', 'photo'),
    ],
  },
];
