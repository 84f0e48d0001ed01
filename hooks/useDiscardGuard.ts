import { usePreventRemove } from '@react-navigation/native';
import { useFeedback } from './useFeedback';
import { useAppNavigation } from './useNavigation';

/** Asks before leaving a screen that has changes, unless `isSaved` returns true at that moment. */
export function useDiscardGuard(hasChanges: boolean, isSaved: () => boolean): void {
  const navigation = useAppNavigation();
  const { askConfirmation } = useFeedback();

  usePreventRemove(hasChanges, async ({ data }) => {
    const canLeave =
      isSaved() ||
      (await askConfirmation({
        title: 'Discard changes?',
        message: 'What you entered here has not been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (canLeave) navigation.dispatch(data.action);
  });
}
