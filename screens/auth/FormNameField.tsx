import { FormTextField } from '../../components/forms/FormTextField';
import { UserIcon } from '../../components/icons';

export function FormNameField() {
  return (
    <FormTextField
      name="name"
      label="Your name"
      hint="Shown on the tasks you complete"
      icon={UserIcon}
      autoComplete="name"
      autoCapitalize="words"
    />
  );
}
