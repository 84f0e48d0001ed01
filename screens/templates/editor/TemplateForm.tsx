import { CATEGORIES, CATEGORY_LABELS, type Equipment, type Template } from '@sidetowel/shared';
import { CATEGORY_ICONS } from '../../../components/domain-icons';
import { FormScreen } from '../../../components/forms/FormScreen';
import { FormSelectField } from '../../../components/forms/FormSelectField';
import { FormTextField } from '../../../components/forms/FormTextField';
import { ArchiveIcon } from '../../../components/icons';
import { Notice } from '../../../components/Notice';
import type { QueryResult } from '../../../components/QueryFallback';
import { AssignmentSection } from './AssignmentSection';
import { ItemsSection } from './ItemsSection';
import { PreviewNote } from './PreviewNote';
import { ScheduleSection } from './ScheduleSection';
import type { TemplateValues } from './template-form';
import { useSchedulePreview } from './useSchedulePreview';
import { useTemplateForm } from './useTemplateForm';

interface TemplateFormProps {
  initialValues: TemplateValues;
  /** The stored template under edit. Undefined for a new template or a duplicate. */
  template?: Template;
  /** Undefined until it has loaded. */
  equipment: Equipment[] | undefined;
  query?: QueryResult;
}

const CATEGORY_OPTIONS = CATEGORIES.map(category => ({
  value: category,
  label: CATEGORY_LABELS[category],
  icon: CATEGORY_ICONS[category],
}));

export function TemplateForm({ initialValues, template, equipment, query }: TemplateFormProps) {
  const form = useTemplateForm(initialValues, template);
  const { preview, taskLocations, today } = useSchedulePreview(form.values, equipment, template);
  const showsPreview = preview && form.values.items.length > 0 && !template?.archived;

  return (
    <FormScreen
      title={template ? 'Edit template' : 'Add template'}
      subtitle={template && `Version ${form.initialValues.version}`}
      query={query}
      form={form}
      submitLabel="Save template"
      footerNote={showsPreview && <PreviewNote preview={preview} today={today} />}
    >
      {template?.archived && (
        <Notice
          icon={ArchiveIcon}
          message="This template is archived. It makes no tasks until you restore it from the list."
        />
      )}
      <FormTextField name="title" label="Title" placeholder="Such as “Afternoon line check”" />
      <FormSelectField
        name="category"
        label="Category"
        icon={CATEGORY_ICONS[form.values.category]}
        options={CATEGORY_OPTIONS}
      />
      <ItemsSection />
      <ScheduleSection today={today} />
      <AssignmentSection equipment={equipment ?? []} taskLocations={taskLocations} />
      <FormTextField
        name="instructions"
        label="Instructions"
        placeholder="How to do it, and what to do if something is wrong"
        hint="Optional. Shown at the top of the task."
        multiline
      />
    </FormScreen>
  );
}
