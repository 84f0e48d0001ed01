import { canManageLocations, type Template } from '@sidetowel/shared';
import {
  ArchiveIcon,
  ArchiveRestoreIcon,
  CopyIcon,
  EyeIcon,
  PencilIcon,
} from '../../components/icons';
import type { MenuAction } from '../../components/sheets/MenuSheet';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { useAsyncAction, useFeedback } from '../../hooks/useFeedback';
import { useAppNavigation } from '../../hooks/useNavigation';
import { useUser } from '../../hooks/useUser';
import { useSaveTemplateMutation } from '../../store/endpoints/templates';

interface TemplateActions {
  openAction: MenuAction;
  duplicateAction: MenuAction;
  /** Archives or restores. Null when the template is read-only to the user. */
  archiveAction: MenuAction | null;
}

export function useTemplateActions(template: Template): TemplateActions {
  const { id, version, title, archived } = template;
  const { navigate } = useAppNavigation();
  const { showToast } = useFeedback();
  const canEdit = canManageLocations(useUser(), template.locationIds);
  const [saveTemplate] = useSaveTemplateMutation();

  const [archiveTemplate] = useConfirmedAction({
    title: `Archive “${title}”?`,
    message:
      'Its upcoming tasks come off the schedule at every location that uses it. Past logs stay, and you can restore it at any time.',
    confirmLabel: 'Archive',
    action: () => saveTemplate({ id, version, archived: true }).unwrap(),
    successMessage: 'Template archived',
  });

  const [restoreTemplate] = useAsyncAction(async () => {
    await saveTemplate({ id, version, archived: false }).unwrap();
    showToast('Template restored');
  });

  const archiveAction = archived
    ? { label: 'Restore', icon: ArchiveRestoreIcon, onPress: restoreTemplate }
    : { label: 'Archive', icon: ArchiveIcon, onPress: archiveTemplate };

  return {
    openAction: {
      label: canEdit ? 'Edit' : 'View',
      icon: canEdit ? PencilIcon : EyeIcon,
      onPress: () => navigate('TemplateEditor', { templateId: id }),
    },
    duplicateAction: {
      label: 'Duplicate',
      icon: CopyIcon,
      onPress: () => navigate('TemplateEditor', { templateId: id, isDuplicate: true }),
    },
    archiveAction: canEdit ? archiveAction : null,
  };
}
