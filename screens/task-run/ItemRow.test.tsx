import { screen, within } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { CheckIcon, SquareIcon } from '../../components/icons';
import { buildItem } from '../../dev/fake-api/seed-tables';
import { setUpScreenDriver } from '../../test/support/screen-driver';

const LABEL = 'Probe sanitized';

const app = setUpScreenDriver();

function queryCheckboxIcon(icon) {
  return within(screen.getByRole('checkbox', { name: LABEL })).UNSAFE_queryByType(icon);
}

describe('at 200% text size', () => {
  beforeEach(async () => {
    Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 2 } });
    await app.openTask({ items: [buildItem({ label: LABEL, type: 'check' })] });
  });

  test('an unchecked item shows its box', () => {
    expect(queryCheckboxIcon(SquareIcon)).not.toBeNull();
  });

  test('a checked item shows its check mark', async () => {
    await app.press(LABEL, 'checkbox');
    expect(queryCheckboxIcon(CheckIcon)).not.toBeNull();
  });
});
