import { ActionButton } from '../../components/ActionButton';
import { useAsyncAction, useFeedback } from '../../hooks/useFeedback';
import { useAppNavigation } from '../../hooks/useNavigation';
import { useSessionServices } from '../../hooks/useServices';
import type { RunDraft } from '../../services/drafts/run-draft';

export function DiscardDraftButton({ draft }: { draft: RunDraft }) {
  const navigation = useAppNavigation();
  const { drafts } = useSessionServices();
  const { askConfirmation } = useFeedback();

  const [discardDraft] = useAsyncAction(async () => {
    const isConfirmed = await askConfirmation({
      title: 'Discard your answers?',
      message: 'They have not been submitted, so they will be lost.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep them',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await drafts.discardDraft(draft);
    navigation.goBack();
  });

  return (
    <ActionButton
      label="Discard my answers"
      variant="destructiveText"
      size="small"
      onPress={discardDraft}
    />
  );
}
