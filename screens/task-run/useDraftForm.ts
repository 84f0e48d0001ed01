import { useFormik } from 'formik';
import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useSessionServices } from '../../hooks/useServices';
import { BLANK_ANSWER, type DraftAnswer, type RunDraft } from '../../services/drafts/run-draft';

export interface DraftFormOptions {
  initialDraft: RunDraft;
  /** Set when fixing a queued run, which keeps its time and is stored in the queue, not as a draft. */
  originalSubmittedAt?: string;
  onEdited?(): void;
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
  const [{ answers, extraFiles, reason, ...fixedFields }] = useState(initialDraft);
  const [hasStorageError, setHasStorageError] = useState(false);
  const isSubmittedRef = useRef(false);

  const { values, setValues, submitForm } = useFormik<DraftValues>({
    initialValues: { answers, extraFiles, reason },
    validateOnChange: false,
    async onSubmit(submittedValues) {
      if (isSubmittedRef.current) return;
      isSubmittedRef.current = true;
      onEdited?.();
      const submittedAt = originalSubmittedAt ?? new Date().toISOString();
      await session
        .submitDraft({ ...fixedFields, ...submittedValues }, submittedAt)
        .then(onSubmitted, () => {
          isSubmittedRef.current = false;
          setHasStorageError(true);
        });
    },
  });
  const draft: RunDraft = { ...fixedFields, ...values };

  const saveDraft = useEffectEvent(() => {
    if (originalSubmittedAt || isSubmittedRef.current) return;
    onEdited?.();
    session.drafts.saveDraft(draft).then(
      () => setHasStorageError(false),
      () => setHasStorageError(true),
    );
  });
  const [initialValues] = useState(values);
  useEffect(() => {
    if (values !== initialValues) saveDraft();
  }, [values, initialValues]);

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

  return { draft, updateDraft, updateAnswer, submitDraft: submitForm, hasStorageError };
}
