import { deleteRequestSchema, FORMER_MEMBER_NAME } from '@sidetowel/shared';
import pluralize from 'pluralize';
import { FormScreen } from '../../components/forms/FormScreen';
import { FormPasswordField } from '../../components/forms/FormTextField';
import { IdCardIcon, ScrollTextIcon, UserMinusIcon } from '../../components/icons';
import { ListRow } from '../../components/lists/ListRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { Notice } from '../../components/Notice';
import { useApiForm } from '../../hooks/useApiForm';
import { useAppNavigation } from '../../hooks/useNavigation';
import { useUnsentRuns } from '../../hooks/useQueuedRuns';
import { useRequestDataDeletionMutation } from '../../store/endpoints/account';
import { useAccountDeletedHandler } from './useAccountDeletedHandler';

export function DeleteMyDataForm() {
  const navigation = useAppNavigation();
  const unsentRunCount = useUnsentRuns().length;
  const [requestDataDeletion] = useRequestDataDeletionMutation();
  const form = useApiForm({
    initialValues: { password: '' },
    schema: deleteRequestSchema,
    save: input => requestDataDeletion(input).unwrap(),
    onSaved: useAccountDeletedHandler('Your data is being deleted'),
  });

  return (
    <FormScreen
      title="Delete my data"
      form={form}
      skipsDiscardPrompt
      submitLabel="Delete my data"
      submitVariant="destructive"
    >
      <Notice tone="warn" message="This cannot be undone. You are signed out everywhere at once." />
      {unsentRunCount > 0 && (
        <Notice
          tone="danger"
          message={`${pluralize('unsent run', unsentRunCount, true)} on this phone will be lost.`}
          action={{ label: 'Review unsent work', onPress: () => navigation.navigate('Sync') }}
        />
      )}
      <RowGroup>
        <ListRow
          icon={UserMinusIcon}
          tone="danger"
          title="Your profile is erased"
          subtitle="Your name, email and phone number"
        />
        <ListRow
          icon={IdCardIcon}
          tone="danger"
          title="Your cards are erased"
          subtitle="Documents linked to you, and their scans"
        />
        <ListRow
          icon={ScrollTextIcon}
          tone="neutral"
          title="Your readings stay in the logs"
          subtitle={`With their notes and photos, as “${FORMER_MEMBER_NAME}”`}
        />
      </RowGroup>
      <FormPasswordField hint="Enter it to confirm that this is you" />
    </FormScreen>
  );
}
