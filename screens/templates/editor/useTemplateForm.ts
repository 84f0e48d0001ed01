import { createTemplateSchema, type Template } from '@sidetowel/shared';
import { useEffect } from 'react';
import { useApiForm, type ApiForm } from '../../../hooks/useApiForm';
import { useSavedHandler } from '../../../hooks/useSavedHandler';
import { findCrossFieldErrors, toTemplateFields, type TemplateValues } from './template-form';
import { useTemplateWrites } from './useTemplateWrites';

/** `template` is the stored template under edit, or undefined for a new one. */
export function useTemplateForm(initialValues: TemplateValues, template: Template | undefined) {
  const { createTemplate, updateTemplate } = useTemplateWrites();

  const form: ApiForm<TemplateValues> = useApiForm({
    initialValues,
    schema: createTemplateSchema,
    toInput: toTemplateFields,
    findExtraErrors: findCrossFieldErrors,
    save: () =>
      template
        ? updateTemplate(template.id, form.initialValues, form.values)
        : createTemplate(form.values),
    onSaved: useSavedHandler('Template saved'),
  });

  // The editor opens from the cache. A newer version replaces it as long as nothing has been edited.
  const { resetForm } = form;
  const isOutdated = !form.dirty && initialValues.version > form.initialValues.version;
  useEffect(() => {
    if (isOutdated) resetForm({ values: initialValues });
  }, [isOutdated, initialValues, resetForm]);

  return form;
}
