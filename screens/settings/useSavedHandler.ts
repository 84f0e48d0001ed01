import { useFeedback } from '../../hooks/useFeedback';
import { useAppNavigation } from '../../hooks/useNavigation';

/** Returns a form's `onSaved` handler, which shows `message` and closes the screen. */
export function useSavedHandler(message: string): () => void {
  const navigation = useAppNavigation();
  const { showToast } = useFeedback();
  return () => {
    showToast(message);
    navigation.goBack();
  };
}
