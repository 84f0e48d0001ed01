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
  save(input: Input): Promise<Result>;
  successMessage: string;
  /** Leaves the screen after the save. The default goes back. */
  closeForm?(result: Result): void;
}

/** A form that uploads its new `files`, then saves the record with their `attachmentIds`. */
export function useRecordForm<Values extends ValuesWithFiles, Input, Result>({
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

  // An unchanged list is not sent: it would delete files that someone else has added since.
  function getAttachmentIds({ files }: Values): string[] | undefined {
    const ids = files.map(file => file.id);
    const initialIds = form.initialValues.files.map(file => file.id);
    return ids.join() === initialIds.join() ? undefined : ids;
  }

  const form: ApiForm<Values> = useApiForm({
    initialValues,
    schema,
    toInput: values => ({ ...toInput(values), attachmentIds: getAttachmentIds(values) }),
    async save(input) {
      await uploadNewFiles(form.values.files);
      return save(input);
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
