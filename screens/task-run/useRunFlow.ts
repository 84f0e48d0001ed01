import { useMemo, useState } from 'react';
import { Keyboard } from 'react-native';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { applyKeypadKey, MINUS, type KeypadKey } from './keypad-input';
import { findNextItem, findReasonError, listItemStates, type ItemState } from './run-progress';
import { useDraftForm, type DraftFormOptions } from './useDraftForm';

/** A reading is judged after this pause, so that "1" on the way to "165" never shows as too cold. */
const TYPING_PAUSE_MS = 1000;

/** The item whose card is open. Each change of item is a new object, which the list scrolls to. */
export interface ItemFocus {
  index: number;
  isKeypadOpen: boolean;
  /** False until a key is pressed, and again after the user moves on. */
  isTyping: boolean;
}

function focusFirstOpenTemperature(states: ItemState[]): ItemFocus | null {
  const state = states.find(({ item, isAnswered }) => item.type === 'temp' && !isAnswered);
  return state ? { index: state.index, isKeypadOpen: true, isTyping: false } : null;
}

/** Moves the user through a run: which item is open, what the keypad does, and where Submit leads. */
export function useRunFlow(options: DraftFormOptions) {
  const form = useDraftForm(options);
  const { draft, updateAnswer } = form;
  const states = useMemo(() => listItemStates(draft), [draft]);
  const [focus, setFocus] = useState(() => focusFirstOpenTemperature(states));
  const [hasTriedSubmit, setHasTriedSubmit] = useState(false);

  const focused = focus ? states[focus.index] : undefined;
  const hasPaused = useDebouncedValue(focused?.answer, TYPING_PAUSE_MS) === focused?.answer;
  const isReadingSettled = !focus?.isTyping || hasPaused;
  const nextItem = focus ? findNextItem(states, focus.index) : undefined;
  const needsNote = focused?.error?.field === 'correctiveNote';

  function focusItem({ index, item, answer, error }: ItemState) {
    Keyboard.dismiss();
    const isKeypadOpen =
      item.type === 'temp' && answer.skipReason === null && error?.field !== 'correctiveNote';
    setFocus({ index, isKeypadOpen, isTyping: false });
  }

  function setKeypadOpen(isKeypadOpen: boolean) {
    if (isKeypadOpen && !focus?.isKeypadOpen) Keyboard.dismiss();
    setFocus(focus && { ...focus, isKeypadOpen, isTyping: false });
  }

  function skipItem({ index, item }: ItemState) {
    updateAnswer(item.id, { skipReason: '' });
    setFocus({ index, isKeypadOpen: false, isTyping: false });
  }

  function unskipItem({ item }: ItemState) {
    updateAnswer(item.id, { skipReason: null });
    setKeypadOpen(item.type === 'temp');
  }

  function typeReading(text: string) {
    if (!focus || !focused) return;
    updateAnswer(focused.item.id, { text });
    if (!focus.isTyping) setFocus({ ...focus, isTyping: true });
  }

  function pressKey(key: KeypadKey) {
    // A digit pressed on returning to a reading starts a new one instead of extending it.
    const startsOver = !focus?.isTyping && key !== 'backspace' && key !== MINUS;
    typeReading(applyKeypadKey(startsOver ? '' : (focused?.answer.text ?? ''), key));
  }

  function submitRun() {
    setHasTriedSubmit(true);
    const blocker = states.find(state => state.error);
    if (blocker) focusItem(blocker);
    else if (findReasonError(draft)) setFocus(null);
    else void form.submitDraft();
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
    hasTriedSubmit,
    isReadingSettled,
    hasNextStep: nextItem !== undefined || (needsNote && isReadingSettled),
    focusItem,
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
