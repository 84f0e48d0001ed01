import { FormTextField } from '../../components/forms/FormTextField';
import type { TextFieldProps } from '../../components/forms/TextField';
import { UserIcon } from '../../components/icons';

export function FormNameField({ nextFieldRef }: Pick<TextFieldProps, 'nextFieldRef'>) {
  return (
    <FormTextField
      name="name"
      label="Your name"
      hint="Shown on the tasks you complete"
      icon={UserIcon}
      autoComplete="name"
      autoCapitalize="words"
      nextFieldRef={nextFieldRef}
    />
  );
}
