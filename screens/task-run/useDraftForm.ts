import { useFormik } from 'formik';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useServices, useSessionServices } from '../../hooks/useServices';
import {
  BLANK_ANSWER,
  listDraftFiles,
  toRunSubmission,
  type DraftAnswer,
  type RunDraft,
} from '../../services/drafts/run-draft';
import { deleteLocalFiles } from '../../services/local-file';

export interface DraftFormOptions {
  initialDraft: RunDraft;
  /** Set when fixing a queued run, which keeps its time and is stored in the queue, not as a draft. */
  originalSubmittedAt?: string;
  onEdited?(): void;
  onSubmitted(): void;
}

/** The run form's values. Every change is saved as a draft, and submitting writes to the queue. */
export function useDraftForm({
  initialDraft,
  originalSubmittedAt,
  onEdited,
  onSubmitted,
}: DraftFormOptions) {
  const { device } = useServices();
  const { drafts, syncEngine } = useSessionServices();
  const [hasStorageError, setHasStorageError] = useState(false);
  const isSubmittedRef = useRef(false);

  const { values, setValues, submitForm } = useFormik<RunDraft>({
    initialValues: initialDraft,
    validateOnChange: false,
    async onSubmit(draft) {
      if (isSubmittedRef.current) return;
      isSubmittedRef.current = true;
      onEdited?.();
      try {
        await syncEngine.enqueueRun(
          toRunSubmission(draft, originalSubmittedAt ?? new Date().toISOString()),
        );
      } catch {
        isSubmittedRef.current = false;
        setHasStorageError(true);
        return;
      }
      void drafts.deleteDraft(draft);
      onSubmitted();
    },
  });

  const savedDraftRef = useRef(values);
  useEffect(() => {
    const previous = savedDraftRef.current;
    if (values === previous || originalSubmittedAt || isSubmittedRef.current) return;
    savedDraftRef.current = values;
    onEdited?.();
    const keptIds = listDraftFiles(values).map(file => file.id);
    const removedFiles = listDraftFiles(previous).filter(file => !keptIds.includes(file.id));
    drafts.saveDraft(values).then(
      () => {
        setHasStorageError(false);
        return deleteLocalFiles(device.files, removedFiles);
      },
      () => setHasStorageError(true),
    );
  }, [values, drafts, device, originalSubmittedAt, onEdited]);

  const updateDraft = (changes: Partial<RunDraft>) =>
    void setValues(draft => ({ ...draft, ...changes }));

  const updateAnswer = useCallback(
    (itemId: string, changes: Partial<DraftAnswer>) =>
      void setValues(draft => ({
        ...draft,
        answers: {
          ...draft.answers,
          [itemId]: { ...(draft.answers[itemId] ?? BLANK_ANSWER), ...changes },
        },
      })),
    [setValues],
  );

  return { draft: values, updateDraft, updateAnswer, submitDraft: submitForm, hasStorageError };
}
