import { ActionButton } from '../../components/ActionButton';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { useAppNavigation } from '../../hooks/useNavigation';
import { useSessionServices } from '../../hooks/useServices';
import type { RunDraft } from '../../services/drafts/run-draft';

export function DiscardDraftButton({ draft }: { draft: RunDraft }) {
  const navigation = useAppNavigation();
  const { drafts } = useSessionServices();

  const [discardDraft] = useConfirmedAction({
    title: 'Discard your answers?',
    message: 'They have not been submitted, so they will be lost.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep them',
    successMessage: 'Answers discarded',
    async action() {
      await drafts.discardDraft(draft);
      navigation.goBack();
    },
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
