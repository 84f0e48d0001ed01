import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { applyKeypadKey, MINUS, type KeypadKey } from './keypad-input';
import {
  createItemStateSelector,
  findNextItem,
  findReasonError,
  type ItemState,
} from './run-progress';
import { useDraftForm, type DraftFormOptions } from './useDraftForm';

/** A reading is judged after this pause, so that "1" on the way to "165" never shows as too cold. */
const TYPING_PAUSE_MS = 1000;

export interface RunFlowOptions extends DraftFormOptions {
  /** By item id: why the server refused the initial answer. */
  serverErrors?: Record<string, string>;
  /** By item id: the reading, in °F, of the run that is being corrected. */
  previousReadings?: Record<string, number>;
}

/** The item whose card is open. The list scrolls to each new object. */
interface ItemFocus {
  index: number;
  isKeypadOpen: boolean;
  /** True when the input in use is the last thing in the card. */
  prefersEnd: boolean;
}

function createFocus({ index, item, answer, error, isAnswered }: ItemState): ItemFocus {
  const isKeypadOpen =
    item.type === 'temp' && answer.skipReason === null && error?.field !== 'correctiveNote';
  return { index, isKeypadOpen, prefersEnd: !isAnswered || item.type === 'text' };
}

function focusFirstOpenTemperature(states: ItemState[]): ItemFocus | null {
  const state = states.find(({ item, isAnswered }) => item.type === 'temp' && !isAnswered);
  return state ? createFocus(state) : null;
}

/** Moves the user through a run: which item is open, what the keypad does, and where Submit leads. */
export function useRunFlow({ serverErrors, previousReadings, ...formOptions }: RunFlowOptions) {
  const form = useDraftForm(formOptions);
  const { draft, updateAnswer } = form;
  const [selectItemStates] = useState(() => createItemStateSelector(draft, serverErrors));
  const states = selectItemStates(draft.answers);
  const [focus, setFocus] = useState(() => focusFirstOpenTemperature(states));
  // The focus under which a key was last pressed. Any change of focus ends the typing.
  const [typingFocus, setTypingFocus] = useState<ItemFocus>();
  const [submitCount, setSubmitCount] = useState(0);

  const focused = focus ? states[focus.index] : undefined;
  const isTyping = typingFocus === focus;
  const hasPaused = useDebouncedValue(focused?.answer, TYPING_PAUSE_MS) === focused?.answer;
  const isReadingSettled = !isTyping || hasPaused;
  const nextItem = focus ? findNextItem(states, focus.index) : undefined;
  const needsNote = focused?.error?.field === 'correctiveNote';

  const focusItem = useCallback((state: ItemState) => {
    Keyboard.dismiss();
    setFocus(createFocus(state));
  }, []);

  const skipItem = useCallback(
    ({ index, item }: ItemState) => {
      updateAnswer(item.id, { skipReason: '' });
      setFocus({ index, isKeypadOpen: false, prefersEnd: false });
    },
    [updateAnswer],
  );

  function setKeypadOpen(isKeypadOpen: boolean) {
    if (isKeypadOpen && !focus?.isKeypadOpen) Keyboard.dismiss();
    setFocus(focus && { index: focus.index, isKeypadOpen, prefersEnd: false });
  }

  function unskipItem({ item }: ItemState) {
    updateAnswer(item.id, { skipReason: null });
    setKeypadOpen(item.type === 'temp');
  }

  function typeReading(text: string) {
    if (!focus || !focused) return;
    updateAnswer(focused.item.id, { text });
    setTypingFocus(focus);
  }

  function pressKey(key: KeypadKey) {
    // A digit pressed on returning to a reading starts a new one instead of extending it.
    const startsOver = !isTyping && key !== 'backspace' && key !== MINUS;
    typeReading(applyKeypadKey(startsOver ? '' : (focused?.answer.text ?? ''), key));
  }

  function submitRun() {
    const blocker = states.find(state => state.error);
    if (!blocker && !findReasonError(draft)) return void form.submitDraft();
    setSubmitCount(submitCount + 1);
    if (blocker) focusItem(blocker);
    else setFocus(null);
  }

  /** Leaves the focused item, unless what was entered there still needs attention. */
  function advance() {
    if (focused?.isAnswered && focused.error) setKeypadOpen(focused.error.field === 'value');
    else if (nextItem) focusItem(nextItem);
    else submitRun();
  }

  return {
    ...form,
    states,
    focus,
    focused,
    previousReadings,
    /** How often Submit was pressed while it was blocked. */
    submitCount,
    hasTriedSubmit: submitCount > 0,
    isReadingSettled,
    hasNextStep: nextItem !== undefined || (needsNote && isReadingSettled),
    focusItem,
    focusNote: () =>
      setFocus(focus && { index: focus.index, isKeypadOpen: false, prefersEnd: true }),
    clearFocus: () => setFocus(null),
    skipItem,
    unskipItem,
    setKeypadOpen,
    typeReading,
    pressKey,
    advance,
    submitRun,
  };
}

export type RunFlow = ReturnType<typeof useRunFlow>;
