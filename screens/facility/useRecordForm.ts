import type { z } from 'zod';
import { useApiForm, type ApiForm } from '../../hooks/useApiForm';
import { useFeedback } from '../../hooks/useFeedback';
import { useAppNavigation } from '../../hooks/useNavigation';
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

function getChangedFields<Input extends object>(previous: Input, next: Input): Partial<Input> {
  const changes: Partial<Input> = {};
  for (const name in next) {
    if (JSON.stringify(next[name]) !== JSON.stringify(previous[name])) changes[name] = next[name];
  }
  return changes;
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
  const navigation = useAppNavigation();
  const { showToast } = useFeedback();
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
      return save(input, initialInput ? getChangedFields(initialInput, input) : input);
    },
    onSaved(result) {
      showToast(successMessage);
      if (!navigation.isFocused()) return;
      if (closeForm) closeForm(result);
      else navigation.goBack();
    },
  });
  return { ...form, uploadProgress };
}
