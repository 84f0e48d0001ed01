import { SearchIcon } from '../../components/icons';
import { StackScreen } from '../../components/layout/StackScreen';
import { ScrollContent } from '../../components/layout/scrolling';
import { StatusMessage } from '../../components/StatusMessage';
import { useLocations } from '../../hooks/useLocations';
import { useRouteParams } from '../../hooks/useNavigation';
import { EditLocationForm } from './EditLocationForm';
import { NewLocationForm } from './NewLocationForm';

export function LocationFormScreen() {
  const params = useRouteParams<'LocationForm'>();
  const { locationsById } = useLocations();
  if (!params) return <NewLocationForm />;

  const location = locationsById.get(params.locationId);
  if (location) return <EditLocationForm location={location} />;
  return (
    <StackScreen title="Edit location">
      <ScrollContent>
        <StatusMessage
          icon={SearchIcon}
          tone="neutral"
          title="Not found"
          message="This location was deleted, or you no longer have access to it."
        />
      </ScrollContent>
    </StackScreen>
  );
}
