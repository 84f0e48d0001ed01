import { screen } from '@testing-library/react-native';
import { FAKE_USERS } from '../../dev/fake-api/seed-tables';
import { setUpScreenDriver } from '../../test/support/screen-driver';
import { buildStoredItem, buildStoredTemplate } from '../../test/support/template-fixtures';

const app = setUpScreenDriver();

const COOLER_TITLE = 'Walk-in cooler temp';
const HOOD_TITLE = 'Campana y fogón';

const listShownTitles = () => [COOLER_TITLE, HOOD_TITLE].filter(title => screen.queryByText(title));

beforeEach(async () => {
  const [firstLocation, secondLocation] = app.api.tables.locations;
  app.api.tables.templates = [
    buildStoredTemplate({ locationIds: [firstLocation.id] }),
    buildStoredTemplate({
      title: HOOD_TITLE,
      category: 'cleaning',
      items: [buildStoredItem({ label: 'Filters degreased' })],
      recurrence: { type: 'monthly', monthDay: 31, startDate: '2027-02-01' },
      locationIds: [secondLocation.id],
    }),
  ];
  await app.open(FAKE_USERS.owner);
  await app.press('Templates', 'tab');
});

it.each([
  ['title, ignoring accents', 'fogon'],
  ['items', 'degreased'],
])('searches a template’s %s', async (_, searchText) => {
  await app.fillField('Search templates', searchText);
  expect(listShownTitles()).toEqual([HOOD_TITLE]);
});

it('filters by category', async () => {
  await app.press('Food safety', 'radio');
  expect(listShownTitles()).toEqual([COOLER_TITLE]);
});

it('shows every template again after a search without matches', async () => {
  await app.fillField('Search templates', 'patio');
  await app.press('Show all');
  expect(listShownTitles()).toEqual([COOLER_TITLE, HOOD_TITLE]);
});

it('follows the location switcher', async () => {
  await app.press('Location: All locations');
  await app.press(app.api.tables.locations[1].name, 'radio');
  expect(listShownTitles()).toEqual([HOOD_TITLE]);
});

it('shows the next date only where it lies beyond 14 days', () => {
  expect(screen.getByText(/^Next task/)).toHaveTextContent('Next task Wed Mar 31');
});
