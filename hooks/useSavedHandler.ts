import { useFeedback } from './useFeedback';
import { useAppNavigation } from './useNavigation';

/** Returns a form's `onSaved` handler. It shows `message`, then calls `closeForm` or goes back. */
export function useSavedHandler<Result>(message: string, closeForm?: (result: Result) => void) {
  const navigation = useAppNavigation();
  const { showToast } = useFeedback();
  return (result: Result) => {
    showToast(message);
    // The user may have left during a slow save, and navigating would then close another screen.
    if (!navigation.isFocused()) return;
    if (closeForm) closeForm(result);
    else navigation.goBack();
  };
}
