import { useFormik } from 'formik';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useSessionServices } from '../../hooks/useServices';
import { BLANK_ANSWER, type DraftAnswer, type RunDraft } from '../../services/drafts/run-draft';

export interface DraftFormOptions {
  initialDraft: RunDraft;
  /** Set when fixing a queued run, which keeps its time and is stored in the queue, not as a draft. */
  originalSubmittedAt?: string;
  /** Receives the draft that the form opened with. Must be memoized. */
  onEdited?(openedDraft: RunDraft): void;
  onSubmitted(): void;
}

/** Formik deep-clones its initial values on every render, so the task's items stay out of them. */
type DraftValues = Pick<RunDraft, 'answers' | 'extraFiles' | 'reason'>;

/** The run form's values. Every change is saved as a draft, and submitting writes to the queue. */
export function useDraftForm({
  initialDraft,
  originalSubmittedAt,
  onEdited,
  onSubmitted,
}: DraftFormOptions) {
  const session = useSessionServices();
  const [openedDraft] = useState(initialDraft);
  const { answers, extraFiles, reason } = openedDraft;
  const [hasStorageError, setHasStorageError] = useState(false);
  const isSubmittedRef = useRef(false);

  async function submitValues(submittedValues: DraftValues): Promise<void> {
    if (isSubmittedRef.current) return;
    isSubmittedRef.current = true;
    onEdited?.(openedDraft);
    const submittedAt = originalSubmittedAt ?? new Date().toISOString();
    await session
      .submitDraft({ ...openedDraft, ...submittedValues }, submittedAt)
      .then(onSubmitted, () => {
        isSubmittedRef.current = false;
        setHasStorageError(true);
      });
  }

  const { values, setValues } = useFormik<DraftValues>({
    initialValues: { answers, extraFiles, reason },
    validateOnChange: false,
    onSubmit: submitValues,
  });
  const draft = useMemo<RunDraft>(() => ({ ...openedDraft, ...values }), [openedDraft, values]);
  const [uneditedDraft] = useState(draft);

  useEffect(() => {
    if (draft === uneditedDraft || originalSubmittedAt || isSubmittedRef.current) return;
    onEdited?.(openedDraft);
    session.drafts.saveDraft(draft).then(
      () => setHasStorageError(false),
      () => setHasStorageError(true),
    );
  }, [draft, uneditedDraft, openedDraft, originalSubmittedAt, onEdited, session]);

  const updateDraft = useCallback(
    (changes: Partial<DraftValues>) => void setValues(current => ({ ...current, ...changes })),
    [setValues],
  );

  const updateAnswer = useCallback(
    (itemId: string, changes: Partial<DraftAnswer>) =>
      void setValues(current => ({
        ...current,
        answers: {
          ...current.answers,
          [itemId]: { ...(current.answers[itemId] ?? BLANK_ANSWER), ...changes },
        },
      })),
    [setValues],
  );

  // Formik's `submitForm` would render the form twice for a validation that the caller has done.
  const submitDraft = () => submitValues(values);

  return { draft, updateDraft, updateAnswer, submitDraft, hasStorageError };
}
