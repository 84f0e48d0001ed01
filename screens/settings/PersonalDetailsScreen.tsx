import { formatPhone, updateProfileSchema } from '@sidetowel/shared';
import { useRef } from 'react';
import type { TextInput } from 'react-native';
import { FormScreen } from '../../components/forms/FormScreen';
import { FormTextField } from '../../components/forms/FormTextField';
import { SmartphoneIcon } from '../../components/icons';
import { useApiForm } from '../../hooks/useApiForm';
import { useSavedHandler } from '../../hooks/useSavedHandler';
import { useUser } from '../../hooks/useUser';
import { useSaveProfileMutation } from '../../store/endpoints/profile';
import { FormNameField } from '../auth/FormNameField';

export function PersonalDetailsScreen() {
  const { name, email, phone } = useUser();
  const [saveProfile] = useSaveProfileMutation();
  const phoneRef = useRef<TextInput>(null);
  const form = useApiForm({
    initialValues: { name, phone: phone ? formatPhone(phone) : '' },
    schema: updateProfileSchema,
    toInput: values => ({ ...values, phone: values.phone.trim() || null }),
    save: input => saveProfile(input).unwrap(),
    onSaved: useSavedHandler('Profile saved'),
  });

  return (
    <FormScreen title="Your profile" subtitle={email} form={form} submitLabel="Save profile">
      <FormNameField nextFieldRef={phoneRef} />
      <FormTextField
        ref={phoneRef}
        name="phone"
        label="Mobile number"
        hint="Optional. Only owners and managers see it"
        icon={SmartphoneIcon}
        inputMode="tel"
        autoComplete="tel"
      />
    </FormScreen>
  );
}
