import { createTemplateSchema, type Template } from '@sidetowel/shared';
import { useEffect } from 'react';
import { useApiForm, type ApiForm } from '../../../hooks/useApiForm';
import { useFeedback } from '../../../hooks/useFeedback';
import { useSavedHandler } from '../../../hooks/useSavedHandler';
import { toApiError } from '../../../services/api-error';
import {
  useLazyGetTemplateQuery,
  useSaveTemplateMutation,
} from '../../../store/endpoints/templates';
import { describeConflict, pickTemplateChanges } from './template-changes';
import {
  findCrossFieldErrors,
  toTemplateFields,
  toTemplateValues,
  type TemplateValues,
} from './template-form';

/** Saves the changed fields only. After a 409 it asks whether to apply them to the newer version. */
function useSaveChanges() {
  const { askConfirmation } = useFeedback();
  const [saveTemplate] = useSaveTemplateMutation();
  const [fetchTemplate] = useLazyGetTemplateQuery();

  return async function saveChanges(id: string, base: TemplateValues, edited: TemplateValues) {
    const baseFields = toTemplateFields(base);
    const changes = pickTemplateChanges(baseFields, toTemplateFields(edited));
    if (Object.keys(changes).length === 0) return;

    try {
      await saveTemplate({ id, version: base.version, ...changes }).unwrap();
    } catch (error) {
      if (toApiError(error).status !== 409) throw error;
      const latest = await fetchTemplate(id).unwrap();
      const latestFields = toTemplateFields(toTemplateValues(latest, latest.recurrence.startDate));
      const isConfirmed = await askConfirmation({
        title: 'Someone else changed this template',
        message: describeConflict(changes, pickTemplateChanges(baseFields, latestFields)),
        confirmLabel: 'Save my changes',
        cancelLabel: 'Keep editing',
      });
      if (!isConfirmed) throw error;
      await saveTemplate({ id, version: latest.version, ...changes }).unwrap();
    }
  };
}

/** `template` is the stored template under edit, or undefined for a new one. */
export function useTemplateForm(initialValues: TemplateValues, template: Template | undefined) {
  const [saveTemplate] = useSaveTemplateMutation();
  const saveChanges = useSaveChanges();

  const form: ApiForm<TemplateValues> = useApiForm({
    initialValues,
    schema: createTemplateSchema,
    toInput: toTemplateFields,
    findExtraErrors: findCrossFieldErrors,
    async save(input) {
      if (template) await saveChanges(template.id, form.initialValues, form.values);
      else await saveTemplate(input).unwrap();
    },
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
