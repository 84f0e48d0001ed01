import type { z } from 'zod';
import { pickChangedFields } from '../../components/forms/changed-fields';
import { useApiForm, type ApiForm } from '../../hooks/useApiForm';
import { useSavedHandler } from '../../hooks/useSavedHandler';
import type { ViewableFile } from '../../services/attachment-uri';
import { useFileUploads, type UploadProgress } from './useFileUploads';

export interface ValuesWithFiles {
  files: ViewableFile[];
}

export type RecordForm<Values extends ValuesWithFiles> = ApiForm<Values> & {
  uploadProgress: UploadProgress | null;
};

interface RecordFormOptions<Values, Input, Result> {
  initialValues: Values;
  schema: z.ZodType<Input>;
  toInput?(values: Values): object;
  /** An edit sends only `changes`, so that stale values cannot overwrite a newer edit. */
  save(input: Input, changes: Partial<Input>): Promise<Result>;
  successMessage: string;
  /** Leaves the screen after the save. The default goes back. */
  closeForm?(result: Result): void;
}

/** A form that uploads its new `files`, then saves the record with their `attachmentIds`. */
export function useRecordForm<Values extends ValuesWithFiles, Input extends object, Result>({
  initialValues,
  schema,
  toInput = values => values,
  save,
  successMessage,
  closeForm,
}: RecordFormOptions<Values, Input, Result>): RecordForm<Values> {
  const { uploadNewFiles, uploadProgress } = useFileUploads();

  const toInputWithFiles = (values: Values) => ({
    ...toInput(values),
    attachmentIds: values.files.map(file => file.id),
  });

  const form: ApiForm<Values> = useApiForm({
    initialValues,
    schema,
    toInput: toInputWithFiles,
    async save(input) {
      await uploadNewFiles(form.values.files);
      const initialInput = schema.safeParse(toInputWithFiles(form.initialValues)).data;
      return save(input, initialInput ? pickChangedFields(initialInput, input) : input);
    },
    onSaved: useSavedHandler(successMessage, closeForm),
  });
  return { ...form, uploadProgress };
}
