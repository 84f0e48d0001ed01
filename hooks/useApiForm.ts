import { getFieldErrors, type FieldErrors } from '@sidetowel/shared';
import { useFormik, type FormikErrors, type FormikValues } from 'formik';
import { useRef, useState } from 'react';
import type { z } from 'zod';
import { toApiError, type ApiError } from '../services/api-error';

interface ApiFormOptions<Values, Input, Result> {
  initialValues: Values;
  /** The same schema that the server validates the request with. */
  schema: z.ZodType<Input>;
  /** Maps form values to the schema's input, where their shapes differ. */
  toInput?(values: Values): unknown;
  /** Rules that the schema does not hold. They take precedence over its messages. */
  findExtraErrors?(values: Values): FieldErrors;
  save(input: Input): Promise<Result>;
  onSaved?(result: Result): void;
}

export type ApiForm<Values extends FormikValues> = ReturnType<typeof useFormik<Values>> & {
  /** The failure of the last save, cleared by the next attempt. */
  saveError: ApiError | null;
  /** One line that says why the form has not been saved. */
  errorSummary: string | undefined;
  /** Validates and saves. A second call during a save does nothing. */
  submit(): Promise<void>;
  isSaved(): boolean;
};

/** Formik with a zod schema. `errors` is flat, keyed by dotted path, exactly as in a 422 response. */
export function useApiForm<Values extends FormikValues, Input, Result>({
  initialValues,
  schema,
  toInput = values => values,
  findExtraErrors,
  save,
  onSaved,
}: ApiFormOptions<Values, Input, Result>): ApiForm<Values> {
  const [saveError, setSaveError] = useState<ApiError | null>(null);
  const isSubmittingRef = useRef(false);
  const isSavedRef = useRef(false);

  const formik = useFormik<Values>({
    initialValues,
    validateOnBlur: false,
    validate: values => ({
      ...getFieldErrors(schema, toInput(values)),
      ...findExtraErrors?.(values),
    }),
    async onSubmit(values, { setErrors }) {
      try {
        const result = await save(schema.parse(toInput(values)));
        isSavedRef.current = true;
        onSaved?.(result);
      } catch (caught) {
        const error = toApiError(caught);
        setSaveError(error);
        setErrors((error.fields ?? {}) as FormikErrors<Values>);
      }
    },
  });

  async function submit(): Promise<void> {
    if (isSubmittingRef.current) return;
    isSubmittingRef.current = true;
    setSaveError(null);
    await formik.submitForm();
    isSubmittingRef.current = false;
  }

  const [firstFieldError] =
    formik.submitCount > 0 ? Object.values(formik.errors as FieldErrors) : [];
  // The message of a 422 repeats a field error, and goes away when that field is edited.
  const isFieldFailure = Object.keys(saveError?.fields ?? {}).length > 0;
  const errorSummary = firstFieldError ?? (isFieldFailure ? undefined : saveError?.message);
  return { ...formik, saveError, errorSummary, submit, isSaved: () => isSavedRef.current };
}
