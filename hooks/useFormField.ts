import type { FieldErrors } from '@sidetowel/shared';
import { getIn, useFormikContext } from 'formik';

/** One field of the enclosing `useApiForm` form. Errors show after the first attempt to save. */
export function useFormField<Value>(name: string) {
  const { values, errors, submitCount, setFieldValue } = useFormikContext();
  return {
    value: getIn(values, name) as Value,
    error: submitCount > 0 ? (errors as FieldErrors)[name] : undefined,
    setValue: (value: Value) => void setFieldValue(name, value),
  };
}
