import {
  createCheckItem,
  createOptionalItem,
  createTemperatureItem,
  createTextItem,
  FOOD_CODE_NOTE,
  type StarterTemplate,
} from './starter-template';

// FDA Food Code 2022, section 3-501.16.
const COLD_HOLDING = { maxTemp: 41 };
const HOT_HOLDING = { minTemp: 135 };

const DAILY_LOG = {
  category: 'food_safety',
  recurrence: { type: 'daily' },
  defaultRole: null,
} as const;

export const FOOD_SAFETY_STARTERS: StarterTemplate[] = [
  {
    ...DAILY_LOG,
    id: 'cold-storage',
    title: 'Cooler and freezer temps',
    instructions: `Read each cooler in its warmest part. ${FOOD_CODE_NOTE} The freezer limit is common practice: the Code gives no number.`,
    dueTime: '10:00',
    opensHoursBefore: 4,
    isEssential: true,
    items: [
      createTemperatureItem('Walk-in cooler', COLD_HOLDING),
      createTemperatureItem('Reach-in cooler', COLD_HOLDING),
      createTemperatureItem('Prep table cooler', COLD_HOLDING),
      createTemperatureItem('Freezer', { maxTemp: 0 }),
    ],
  },
  {
    ...DAILY_LOG,
    id: 'line-check',
    title: 'Hot and cold line check',
    instructions: `Probe the middle of the pan and wait for the number to settle. Sanitize the probe between foods. ${FOOD_CODE_NOTE}`,
    dueTime: '17:00',
    opensHoursBefore: 2,
    isEssential: true,
    items: [
      createCheckItem('Probe cleaned and sanitized'),
      createTemperatureItem('Steam table, coolest pan', HOT_HOLDING),
      createTemperatureItem('Soup or sauce well', HOT_HOLDING),
      createTemperatureItem('Cold rail, warmest pan', COLD_HOLDING),
      createCheckItem('Boards and utensils cleaned in the last 4 hours'),
    ],
  },
  {
    ...DAILY_LOG,
    id: 'cooking',
    title: 'Cooking and reheating temps',
    instructions: `Probe the thickest part. Leave out anything you did not cook today. ${FOOD_CODE_NOTE}`,
    dueTime: '13:00',
    opensHoursBefore: 4,
    items: [
      createTextItem('Foods checked'),
      createOptionalItem('Poultry and stuffed food', 'temp', { minTemp: 165 }),
      createOptionalItem('Ground meat, for 17 seconds', 'temp', { minTemp: 155 }),
      createOptionalItem('Fish, whole cuts and eggs to order, for 15 seconds', 'temp', {
        minTemp: 145,
      }),
      createOptionalItem('Reheated for hot holding within 2 hours, for 15 seconds', 'temp', {
        minTemp: 165,
      }),
    ],
  },
  {
    ...DAILY_LOG,
    id: 'cooling',
    title: 'Cooling log',
    instructions: `Start timing when the food drops to 135 °F (57.2 °C). Enter each reading as you take it, and submit after the last one. ${FOOD_CODE_NOTE}`,
    dueTime: '21:00',
    opensHoursBefore: 12,
    items: [
      createTextItem('Food, and the time cooling started'),
      createTemperatureItem('After 2 hours', { maxTemp: 70 }),
      createTemperatureItem('After 6 hours in all', COLD_HOLDING),
      createCheckItem('Covered, labeled and dated'),
    ],
  },
  {
    ...DAILY_LOG,
    id: 'dishwashing',
    title: 'Dish machine and sinks',
    instructions: `The rinse limits are for a hot-water machine. Change them if yours is a chemical or a stationary single-temperature machine. ${FOOD_CODE_NOTE}`,
    dueTime: '11:00',
    opensHoursBefore: 3,
    items: [
      createTemperatureItem('Dish machine final rinse', { minTemp: 180, maxTemp: 194 }),
      createTemperatureItem('Wash sink', { minTemp: 110 }),
      createTemperatureItem('Quat sanitizer', { minTemp: 75 }),
      createCheckItem('Test strip matches the strength on the sanitizer label'),
      createTemperatureItem('Hand sink', { minTemp: 85 }),
    ],
  },
  {
    id: 'receiving',
    title: 'Delivery check',
    category: 'food_safety',
    instructions: `Check before you sign, and send back anything that fails. ${FOOD_CODE_NOTE}`,
    recurrence: { type: 'weekly', weekdays: [2, 5] },
    dueTime: '14:00',
    opensHoursBefore: 8,
    defaultRole: null,
    items: [
      createTextItem('Supplier'),
      createTemperatureItem('Refrigerated food', COLD_HOLDING),
      createOptionalItem('Air around shell eggs', 'temp', { maxTemp: 45 }),
      createCheckItem('Frozen food is still frozen'),
      createCheckItem('Packages are clean, dry and sealed'),
      createOptionalItem('Photo of the invoice', 'photo'),
    ],
  },
  {
    id: 'thermometers',
    title: 'Thermometer accuracy',
    category: 'food_safety',
    instructions: `Fill a cup with ice, top it up with water and stir. Keep the probe off the sides until the number settles. ${FOOD_CODE_NOTE}`,
    recurrence: { type: 'weekly', weekdays: [1] },
    dueTime: '11:00',
    opensHoursBefore: 24,
    defaultRole: 'manager',
    items: [
      createTemperatureItem('Line probe in ice water', { minTemp: 30, maxTemp: 34 }),
      createOptionalItem('Spare probe in ice water', 'temp', { minTemp: 30, maxTemp: 34 }),
      createCheckItem('Probes sanitized and put back'),
    ],
  },
];
