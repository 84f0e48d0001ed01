import { SERVICE_CATEGORIES } from '@sidetowel/shared';
import { FormPresetField } from './FormPresetField';
import { getServiceCategoryIcon } from './service-category-icons';

export function FormServiceCategoryField() {
  return (
    <FormPresetField
      name="category"
      label="Service"
      customLabel="Name of the service"
      presets={SERVICE_CATEGORIES}
      getIcon={getServiceCategoryIcon}
    />
  );
}
