import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { PhoneDateTimePicker } from './PhoneDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const onConfirm = jest.fn();
const onCancel = jest.fn();
const DATE_PROPS = { mode: 'date', title: 'Expires', value: '2027-03-14', onConfirm, onCancel };
const TIME_PROPS = { mode: 'time', title: 'Due', value: '02:30', onConfirm, onCancel };

beforeEach(() => jest.clearAllMocks());

describe('on iOS', () => {
  const pressButton = name => fireEvent.press(screen.getByRole('button', { name }));

  function selectDate(date) {
    const [{ onValueChange }] = NativeDateTimePicker.mock.lastCall;
    act(() => onValueChange({}, date));
  }

  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

  test.each([DATE_PROPS, TIME_PROPS])('an unchanged $mode is confirmed as it was', props => {
    render(<PhoneDateTimePicker {...props} />);
    pressButton('Done');
    expect(onConfirm.mock.calls).toEqual([[props.value]]);
  });

  test('Done confirms the selected local date', () => {
    render(<PhoneDateTimePicker {...DATE_PROPS} />);
    selectDate(new Date(2028, 0, 5, 23, 59));
    pressButton('Done');
    expect(onConfirm.mock.calls).toEqual([['2028-01-05']]);
  });

  test('Close discards the selection', () => {
    render(<PhoneDateTimePicker {...DATE_PROPS} />);
    selectDate(new Date(2028, 0, 5));
    pressButton('Close');
    expect(onCancel).toHaveBeenCalledTimes(1);
    expect(onConfirm).not.toHaveBeenCalled();
  });
});

describe('on Android', () => {
  const getDialogOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];

  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));

  test('a picked time is confirmed as HH:mm', () => {
    render(<PhoneDateTimePicker {...TIME_PROPS} />);
    getDialogOptions().onValueChange({}, new Date(2027, 0, 8, 0, 5));
    expect(onConfirm.mock.calls).toEqual([['00:05']]);
  });

  test('the limits include the whole first and last day', () => {
    render(
      <PhoneDateTimePicker {...DATE_PROPS} minimumDate="2027-03-01" maximumDate="2027-03-31" />,
    );
    expect(getDialogOptions()).toMatchObject({
      minimumDate: new Date(2027, 2, 1, 0, 0),
      maximumDate: new Date(2027, 2, 31, 23, 59),
    });
  });

  test.each(['onDismiss', 'onError'])('%s cancels', callbackName => {
    render(<PhoneDateTimePicker {...DATE_PROPS} />);
    getDialogOptions()[callbackName]();
    expect(onCancel).toHaveBeenCalledTimes(1);
  });

  test('a render with new callbacks does not reopen the dialog', () => {
    render(<PhoneDateTimePicker {...DATE_PROPS} />);
    screen.rerender(<PhoneDateTimePicker {...DATE_PROPS} onConfirm={jest.fn()} />);
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('unmounting dismisses the dialog', () => {
    render(<PhoneDateTimePicker {...DATE_PROPS} />);
    screen.unmount();
    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});
