import {
  createInviteSchema,
  emailSchema,
  findAccessErrors,
  phoneSchema,
  type Role,
} from '@sidetowel/shared';
import { useState } from 'react';
import { Chip, ChipRow } from '../../components/Chip';
import { FormScreen } from '../../components/forms/FormScreen';
import { FormEmailField, FormTextField } from '../../components/forms/FormTextField';
import { MailIcon, MessageSquareIcon, SmartphoneIcon } from '../../components/icons';
import { useApiForm } from '../../hooks/useApiForm';
import { useDefaultLocationId } from '../../hooks/useDefaultLocationId';
import { useAppNavigation } from '../../hooks/useNavigation';
import { useCreateInviteMutation } from '../../store/endpoints/invites';
import { AccessFields } from './AccessFields';
import { useIssuedInviteHandler } from './useIssuedInviteHandler';

const EMAIL_INVITE_SCHEMA = createInviteSchema.extend({ contact: emailSchema });
const SMS_INVITE_SCHEMA = createInviteSchema.extend({ contact: phoneSchema });

export function InviteFormScreen() {
  const navigation = useAppNavigation();
  const defaultLocationId = useDefaultLocationId();
  const handleIssuedInvite = useIssuedInviteHandler();
  const [createInvite] = useCreateInviteMutation();
  const [isSms, setIsSms] = useState(false);

  const form = useApiForm({
    initialValues: {
      contact: '',
      role: 'staff' as Role,
      locationIds: defaultLocationId ? [defaultLocationId] : [],
    },
    schema: isSms ? SMS_INVITE_SCHEMA : EMAIL_INVITE_SCHEMA,
    findExtraErrors: values => findAccessErrors(values) ?? {},
    save: input => createInvite(input).unwrap(),
    onSaved(invite) {
      if (navigation.isFocused()) navigation.goBack();
      handleIssuedInvite(invite);
    },
  });

  return (
    <FormScreen
      title="Invite someone"
      form={form}
      submitLabel={isSms ? 'Text invite' : 'Send invite'}
    >
      <ChipRow>
        <Chip
          role="radio"
          label="By email"
          icon={MailIcon}
          isSelected={!isSms}
          onPress={() => setIsSms(false)}
        />
        <Chip
          role="radio"
          label="By text"
          icon={MessageSquareIcon}
          isSelected={isSms}
          onPress={() => setIsSms(true)}
        />
      </ChipRow>
      {isSms ? (
        <FormTextField
          name="contact"
          label="Mobile number"
          placeholder="(312) 555-0142"
          icon={SmartphoneIcon}
          inputMode="tel"
          autoComplete="off"
        />
      ) : (
        <FormEmailField name="contact" placeholder="name@example.com" autoComplete="off" />
      )}
      <AccessFields />
    </FormScreen>
  );
}
