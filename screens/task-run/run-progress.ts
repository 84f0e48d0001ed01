import { findCorrectionReasonError, type AnswerError, type TemplateItem } from '@sidetowel/shared';
import {
  BLANK_ANSWER,
  findDraftAnswerError,
  isAnswered,
  type DraftAnswer,
  type RunDraft,
} from '../../services/drafts/run-draft';

export interface ItemState {
  index: number;
  item: TemplateItem;
  answer: DraftAnswer;
  isAnswered: boolean;
  error: AnswerError | null;
  /** Shown until the answer changes. It does not block Submit. */
  serverError?: string;
}

const MAX_QUOTED_LABEL_LENGTH = 32;

/** The returned selector keeps an item's state object for as long as its answer is unchanged. */
export function createItemStateSelector(
  { task, unit }: RunDraft,
  serverErrors: Record<string, string> = {},
) {
  let states: ItemState[] = [];
  return (answers: RunDraft['answers']): ItemState[] => {
    states = task.items.map((item, index) => {
      const previous = states[index];
      const answer = answers[item.id] ?? BLANK_ANSWER;
      if (previous?.answer === answer) return previous;
      return {
        index,
        item,
        answer,
        isAnswered: isAnswered(answer),
        error: findDraftAnswerError(item, answer, unit),
        serverError: previous ? undefined : serverErrors[item.id],
      };
    });
    return states;
  };
}

export function isComplete(state: ItemState): boolean {
  return state.isAnswered && state.error === null;
}

/** The next incomplete item after `index`, or else an earlier one that blocks Submit. */
export function findNextItem(states: ItemState[], index: number): ItemState | undefined {
  return (
    states.find(state => state.index > index && !isComplete(state)) ??
    states.find(state => state.index < index && state.error)
  );
}

export function findReasonError({ correctsRunId, reason }: RunDraft): string | null {
  return correctsRunId ? findCorrectionReasonError(reason) : null;
}

/** Why Submit is blocked, or null when it is not. */
export function describeBlocker(draft: RunDraft, states: ItemState[]): string | null {
  const blockers = states.filter(state => state.error);
  const [first] = blockers;
  if (!first?.error) return findReasonError(draft) && 'Give a reason for the correction to submit';
  if (first.isAnswered)
    return first.error.field === 'value' ? first.error.message : `${first.error.message} to submit`;
  if (blockers.length > 1) return `Finish ${blockers.length} more items to submit`;
  const { label } = first.item;
  return label.length > MAX_QUOTED_LABEL_LENGTH
    ? 'Finish 1 more item to submit'
    : `Finish “${label}” to submit`;
}
