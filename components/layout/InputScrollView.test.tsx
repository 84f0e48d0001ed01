import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView, TextInput } from 'react-native';
import { InputScrollView } from './InputScrollView';

const { scrollTo } = ScrollView.prototype;

/** Shrinks the viewport to 300 points while an input of `height` at `top` has the focus. */
function openKeyboard({ top, height = 48, scrollOffset = 0 }) {
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_ancestor, onSuccess) => onSuccess(0, top, 320, height),
  });
  render(<InputScrollView testID="form" />);
  const scrollView = screen.getByTestId('form');
  // React Native's mock of ScrollView has no content view to fill this ref.
  scrollView.props.innerViewRef.current = {};
  fireEvent.scroll(scrollView, { nativeEvent: { contentOffset: { y: scrollOffset } } });
  fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height: 300 } } });
}

beforeEach(() => scrollTo.mockClear());

test('a covered input is scrolled into view with space below it', () => {
  openKeyboard({ top: 500 });
  expect(scrollTo).toHaveBeenCalledWith({ y: 296 });
});

test('a visible input is not scrolled', () => {
  openKeyboard({ top: 500, scrollOffset: 400 });
  expect(scrollTo).not.toHaveBeenCalled();
});

test('an input taller than the viewport is aligned by its top', () => {
  openKeyboard({ top: 500, height: 400 });
  expect(scrollTo).toHaveBeenCalledWith({ y: 500 });
});
