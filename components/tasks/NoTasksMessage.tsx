import { canManage } from '@sidetowel/shared';
import { useAppNavigation } from '../../hooks/useNavigation';
import { useUser } from '../../hooks/useUser';
import { ActionButton } from '../ActionButton';
import { ClipboardListIcon } from '../icons';
import { StatusMessage } from '../StatusMessage';

export function NoTasksMessage() {
  const { navigate } = useAppNavigation();
  const user = useUser();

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
