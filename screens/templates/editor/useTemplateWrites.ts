import { useState } from 'react';
import { useFeedback } from '../../../hooks/useFeedback';
import { useServices } from '../../../hooks/useServices';
import { toApiError } from '../../../services/api-error';
import {
  useLazyGetTemplateQuery,
  useSaveTemplateMutation,
} from '../../../store/endpoints/templates';
import { describeConflict, hasChanges, pickTemplateChanges } from './template-changes';
import { toTemplateFields, toTemplateValues, type TemplateValues } from './template-form';

/** The writes of one editor. Both are safe to repeat after a lost response. */
export function useTemplateWrites() {
  const { device } = useServices();
  const { askConfirmation } = useFeedback();
  const [saveTemplate] = useSaveTemplateMutation();
  const [fetchTemplate] = useLazyGetTemplateQuery();
  const [newTemplateId] = useState(() => device.createUuid());

  async function fetchLatestVersion(id: string) {
    const template = await fetchTemplate(id).unwrap();
    const fields = toTemplateFields(toTemplateValues(template, template.recurrence.startDate));
    return { version: template.version, fields };
  }

  /** A 409 means that an earlier attempt created the template, which is then updated to `values`. */
  async function createTemplate(values: TemplateValues) {
    const fields = toTemplateFields(values);
    try {
      await saveTemplate({ id: newTemplateId, ...fields }).unwrap();
    } catch (error) {
      if (toApiError(error).status !== 409) throw error;
      const latest = await fetchLatestVersion(newTemplateId);
      if (!hasChanges(latest.fields, fields)) return;
      await saveTemplate({ id: newTemplateId, version: latest.version, ...fields }).unwrap();
    }
  }

  /** Saves the changed fields only. After a 409 it asks whether to apply them to the newer version. */
  async function updateTemplate(id: string, base: TemplateValues, edited: TemplateValues) {
    const baseFields = toTemplateFields(base);
    const changes = pickTemplateChanges(baseFields, toTemplateFields(edited));
    if (!hasChanges(baseFields, changes)) return;

    try {
      await saveTemplate({ id, version: base.version, ...changes }).unwrap();
    } catch (error) {
      if (toApiError(error).status !== 409) throw error;
      const latest = await fetchLatestVersion(id);
      if (!hasChanges(latest.fields, changes)) return;
      const isConfirmed = await askConfirmation({
        title: 'Someone else changed this template',
        message: describeConflict(changes, pickTemplateChanges(baseFields, latest.fields)),
        confirmLabel: 'Save my changes',
        cancelLabel: 'Keep editing',
      });
      if (!isConfirmed) throw error;
      await saveTemplate({ id, version: latest.version, ...changes }).unwrap();
    }
  }

  return { createTemplate, updateTemplate };
}
