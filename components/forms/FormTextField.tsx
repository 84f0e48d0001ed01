import { MIN_PASSWORD_LENGTH } from '@sidetowel/shared';
import { useState } from 'react';
import { useFormField } from '../../hooks/useFormField';
import { IconButton } from '../IconButton';
import { EyeIcon, EyeOffIcon, LockIcon, MailIcon } from '../icons';
import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps extends TextFieldProps {
  name: string;
}

export function FormTextField({ name, ...props }: FormTextFieldProps) {
  const { value, error, setValue } = useFormField<string>(name);
  return <TextField value={value} error={error} onChangeText={setValue} {...props} />;
}

export function FormEmailField(props: Partial<FormTextFieldProps>) {
  return (
    <FormTextField
      name="email"
      label="Email"
      placeholder="you@example.com"
      icon={MailIcon}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function FormPasswordField({
  isNew,
  ...props
}: Partial<FormTextFieldProps> & { isNew?: boolean }) {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      name="password"
      label="Password"
      hint={isNew ? `At least ${MIN_PASSWORD_LENGTH} characters` : undefined}
      icon={LockIcon}
      secureTextEntry={!isVisible}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      accessory={
        <IconButton
          icon={isVisible ? EyeOffIcon : EyeIcon}
          label={isVisible ? 'Hide characters' : 'Show characters'}
          color="steel"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
