import pluralize from 'pluralize';
import { ConfirmNameScreen } from '../../components/forms/ConfirmNameScreen';
import { MapPinIcon, ScrollTextIcon, UsersIcon } from '../../components/icons';
import { useLocations } from '../../hooks/useLocations';
import { useUser } from '../../hooks/useUser';
import { useDeleteOrganizationMutation } from '../../store/endpoints/account';
import { useAccountDeletedHandler } from './useAccountDeletedHandler';

export function DeleteOrganizationScreen() {
  const { organizationName } = useUser();
  const locationCount = useLocations().locationsById.size;
  const [deleteOrganization] = useDeleteOrganizationMutation();
  const handleDeleted = useAccountDeletedHandler(`${organizationName} was deleted`);

  return (
    <ConfirmNameScreen
      title="Delete organization"
      name={organizationName}
      consequences={[
        {
          icon: MapPinIcon,
          title: pluralize('location', locationCount, true),
          subtitle: 'With all templates, equipment, services, documents and vendors',
        },
        {
          icon: ScrollTextIcon,
          title: 'Every log, photo and file',
          subtitle: 'Export the logs you must keep first',
        },
        {
          icon: UsersIcon,
          title: 'Every account, including yours',
          subtitle: 'Everyone is signed out at once',
        },
      ]}
      onConfirm={input => deleteOrganization(input).unwrap()}
      onDeleted={handleDeleted}
    />
  );
}
