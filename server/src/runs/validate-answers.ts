import {
  findAnswerError,
  isAnswerOutOfRange,
  toStoredTemperature,
  type Answer,
  type AnswerInput,
  type FieldErrors,
  type TemplateItem,
} from '@sidetowel/shared';
import { InvalidFieldsException } from '../common/exceptions';

function roundReading(answer: AnswerInput): AnswerInput {
  return typeof answer.value === 'number'
    ? { ...answer, value: toStoredTemperature(answer.value, 'F') }
    : answer;
}

/** Returns the answers in item order with `outOfRange` set, or throws a 422. */
export function validateAnswers(items: TemplateItem[], inputs: AnswerInput[]): Answer[] {
  const itemsById = new Map(items.map(item => [item.id, item]));
  const answersByItemId = new Map<string, Answer>();
  const errors: FieldErrors = {};

  inputs.map(roundReading).forEach((input, index) => {
    const item = itemsById.get(input.itemId);
    if (!item || answersByItemId.has(item.id)) {
      errors[`answers.${index}.itemId`] = item
        ? 'This item is answered twice'
        : 'This item is not in the template';
      return;
    }
    const error = findAnswerError(item, input);
    if (error) errors[`answers.${index}.${error.field}`] = error.message;
    answersByItemId.set(item.id, { ...input, outOfRange: isAnswerOutOfRange(item, input) });
  });

  const unansweredItem = items.find(item => item.required && !answersByItemId.has(item.id));
  if (unansweredItem) errors.answers = `Answer "${unansweredItem.label}"`;

  if (Object.keys(errors).length > 0) throw new InvalidFieldsException(errors);
  return items.flatMap(item => answersByItemId.get(item.id) ?? []);
}
