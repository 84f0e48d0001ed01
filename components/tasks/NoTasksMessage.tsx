import { canManage } from '@sidetowel/shared';
import { useLocations } from '../../hooks/useLocations';
import { useAppNavigation } from '../../hooks/useNavigation';
import { useUser } from '../../hooks/useUser';
import { ActionButton } from '../ActionButton';
import { ClipboardListIcon, MapPinIcon } from '../icons';
import { StatusMessage } from '../StatusMessage';

export function NoTasksMessage() {
  const { navigate } = useAppNavigation();
  const user = useUser();
  const { locations } = useLocations();

  if (locations.length === 0) {
    const isOwner = user.role === 'owner';
    return (
      <StatusMessage
        icon={MapPinIcon}
        title="No active location"
        message={
          isOwner
            ? 'Add a location, or restore an archived one.'
            : 'Ask an owner to add you to one.'
        }
        action={
          isOwner ? { label: 'Open Locations', onPress: () => navigate('Locations') } : undefined
        }
      />
    );
  }
  if (!canManage(user)) {
    return (
      <StatusMessage
        icon={ClipboardListIcon}
        title="No tasks yet"
        message="They appear here once your manager sets them up."
      />
    );
  }
  return (
    <StatusMessage
      icon={ClipboardListIcon}
      title="No tasks yet – create from a template"
      message="Start with ready-made temperature logs and checklists, or write your own."
      action={{ label: 'Choose starter templates', onPress: () => navigate('StarterTemplates') }}
    >
      <ActionButton
        label="Write my own"
        variant="text"
        size="small"
        onPress={() => navigate('TemplateEditor')}
      />
    </StatusMessage>
  );
}
