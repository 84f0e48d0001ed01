import type { Location } from '@sidetowel/shared';
import { ArchiveIcon, ArchiveRestoreIcon, TrashIcon } from '../../components/icons';
import { ListRow } from '../../components/lists/ListRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { SectionTitle } from '../../components/SectionTitle';
import { Spinner } from '../../components/Spinner';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { useAsyncAction, useFeedback } from '../../hooks/useFeedback';
import { useAppNavigation } from '../../hooks/useNavigation';
import { useSaveLocationMutation } from '../../store/endpoints/locations';

export function LocationOwnerActions({ location: { id, name, archived } }: { location: Location }) {
  const navigation = useAppNavigation();
  const { showToast } = useFeedback();
  const [saveLocation, { isLoading }] = useSaveLocationMutation();
  const spinner = isLoading ? <Spinner /> : null;

  const [archiveLocation] = useConfirmedAction({
    title: `Archive “${name}”?`,
    message:
      'It leaves the switcher and the dashboard, and its upcoming tasks come off the schedule. Its logs are kept, and you can restore it at any time.',
    confirmLabel: 'Archive',
    action: () => saveLocation({ id, archived: true }).unwrap(),
    successMessage: 'Location archived',
  });

  const [restoreLocation] = useAsyncAction(async () => {
    await saveLocation({ id, archived: false }).unwrap();
    showToast('Location restored');
  });

  return (
    <>
      <SectionTitle title={archived ? 'Restore or delete' : 'Archive or delete'} />
      <RowGroup>
        {archived ? (
          <ListRow
            icon={ArchiveRestoreIcon}
            title="Restore location"
            subtitle="Its tasks start again from today"
            trailing={spinner}
            onPress={restoreLocation}
          />
        ) : (
          <ListRow
            icon={ArchiveIcon}
            title="Archive location"
            subtitle="Stops its tasks and keeps its logs"
            trailing={spinner}
            onPress={archiveLocation}
          />
        )}
        <ListRow
          icon={TrashIcon}
          tone="danger"
          title="Delete location"
          subtitle="Erases its logs and files for good"
          // Leaves the form now, so that it does not ask about unsaved changes after the deletion.
          onPress={() => navigation.replace('DeleteLocation', { locationId: id, name })}
        />
      </RowGroup>
    </>
  );
}
