import {
  findAnswerError,
  formatTemperatureValue,
  getMaxLengthMessage,
  isAnswerOutOfRange,
  MAX_NOTE_LENGTH,
  parseTemperature,
  type AnswerError,
  type AnswerInput,
  type TaskDetail,
  type TemperatureUnit,
  type TemplateItem,
} from '@sidetowel/shared';
import type { LocalFile } from '../local-file';
import type { RunSubmission } from '../sync/queued-run';

export interface DraftAnswer {
  /** A temperature as typed, in the draft's unit, or a text answer. */
  text: string;
  checked: boolean;
  correctiveNote: string;
  /** Null unless the item is marked "Couldn't do this". */
  skipReason: string | null;
  photo: LocalFile | null;
}

/** The values of the run form. */
export interface RunDraft {
  /** Made with the draft, so that submitting the same draft twice stores one run. */
  runId: string;
  /** Pins the template version, so that an edit never changes a form that is being filled in. */
  task: TaskDetail;
  unit: TemperatureUnit;
  answers: Record<string, DraftAnswer>;
  extraFiles: LocalFile[];
  correctsRunId: string | null;
  reason: string;
}

const TEXT_FIELDS = ['value', 'correctiveNote', 'skipReason'] as const;

export const BLANK_ANSWER: DraftAnswer = {
  text: '',
  checked: false,
  correctiveNote: '',
  skipReason: null,
  photo: null,
};

export function createDraft(runId: string, task: TaskDetail, unit: TemperatureUnit): RunDraft {
  return { runId, task, unit, answers: {}, extraFiles: [], correctsRunId: null, reason: '' };
}

export function isAnswered({ text, checked, skipReason, photo }: DraftAnswer): boolean {
  return text.trim() !== '' || checked || skipReason !== null || photo !== null;
}

export function toAnswerInput(
  item: TemplateItem,
  answer: DraftAnswer,
  unit: TemperatureUnit,
): AnswerInput {
  const itemId = item.id;
  if (answer.skipReason !== null) return { itemId, skipReason: answer.skipReason };
  switch (item.type) {
    case 'check':
      return { itemId, value: answer.checked };
    case 'text':
      return { itemId, value: answer.text };
    case 'photo':
      return { itemId, attachmentId: answer.photo?.id };
    case 'temp': {
      const parsed = parseTemperature(answer.text, unit, item);
      const value = parsed.kind === 'valid' ? parsed.fahrenheit : null;
      // A note written for a mistyped reading is dropped once the reading is in range.
      return isAnswerOutOfRange(item, { value })
        ? { itemId, value, correctiveNote: answer.correctiveNote }
        : { itemId, value };
    }
  }
}

export function findDraftAnswerError(
  item: TemplateItem,
  answer: DraftAnswer,
  unit: TemperatureUnit,
): AnswerError | null {
  if (item.type === 'temp' && answer.skipReason === null) {
    const parsed = parseTemperature(answer.text, unit, item);
    if (parsed.kind === 'invalid') return { field: 'value', message: parsed.message };
  }
  const input = toAnswerInput(item, answer, unit);
  const overlongField = TEXT_FIELDS.find(
    field => String(input[field] ?? '').length > MAX_NOTE_LENGTH,
  );
  if (overlongField) return { field: overlongField, message: getMaxLengthMessage(MAX_NOTE_LENGTH) };
  return findAnswerError(item, input);
}

export function listDraftFiles({ answers, extraFiles }: RunDraft): LocalFile[] {
  return [...Object.values(answers).flatMap(answer => answer.photo ?? []), ...extraFiles];
}

export function toRunSubmission(draft: RunDraft, submittedAt: string): RunSubmission {
  const { task, unit, correctsRunId } = draft;
  const answers = task.items.flatMap(item => {
    const answer = draft.answers[item.id];
    return answer && isAnswered(answer) ? toAnswerInput(item, answer, unit) : [];
  });
  return {
    task,
    files: listDraftFiles(draft),
    run: {
      id: draft.runId,
      taskId: task.id,
      templateVersion: task.templateVersion,
      submittedAt,
      answers,
      attachmentIds: draft.extraFiles.map(file => file.id),
      ...(correctsRunId && { correctsRunId, reason: draft.reason }),
    },
  };
}

/** Turns submitted answers back into form values. A photo is kept only if it is among `files`. */
export function toDraftAnswers(
  answers: AnswerInput[],
  files: LocalFile[],
  unit: TemperatureUnit,
): RunDraft['answers'] {
  const formatValue = (value: AnswerInput['value']) => {
    if (typeof value === 'number') return formatTemperatureValue(value, unit);
    return typeof value === 'string' ? value : '';
  };
  return Object.fromEntries(
    answers.map(({ itemId, value, correctiveNote, skipReason, attachmentId }) => [
      itemId,
      {
        text: formatValue(value),
        checked: value === true,
        correctiveNote: correctiveNote ?? '',
        skipReason: skipReason ?? null,
        photo: files.find(file => file.id === attachmentId) ?? null,
      },
    ]),
  );
}

/** The form values of a queued run, for fixing one that the server refused. */
export function fromRunSubmission(
  { run, task, files }: RunSubmission,
  unit: TemperatureUnit,
): RunDraft {
  return {
    ...createDraft(run.id, task, unit),
    answers: toDraftAnswers(run.answers, files, unit),
    extraFiles: files.filter(file => run.attachmentIds?.includes(file.id)),
    correctsRunId: run.correctsRunId ?? null,
    reason: run.reason ?? '',
  };
}

/** Rewrites typed readings after the user has switched unit. */
export function convertDraftUnit(draft: RunDraft, unit: TemperatureUnit): RunDraft {
  if (draft.unit === unit) return draft;
  const answers = { ...draft.answers };
  for (const item of draft.task.items) {
    const answer = answers[item.id];
    if (item.type !== 'temp' || !answer) continue;
    const parsed = parseTemperature(answer.text, draft.unit, item);
    answers[item.id] = {
      ...answer,
      text: parsed.kind === 'valid' ? formatTemperatureValue(parsed.fahrenheit, unit) : '',
    };
  }
  return { ...draft, unit, answers };
}
