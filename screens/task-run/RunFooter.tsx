import { ActionButton } from '../../components/ActionButton';
import { ScreenFooter } from '../../components/layout/ScreenFrame';
import { ErrorText } from '../../components/Notice';
import { Typography } from '../../components/Typography';
import { hasEditor } from './ItemEditor';
import { Keypad } from './Keypad';
import { describeBlocker } from './run-progress';
import type { RunFlow } from './useRunFlow';

const STORAGE_ERROR_MESSAGE =
  'This phone could not save your answers. Free up some space, then submit again.';

function SubmitControls({ flow }: { flow: RunFlow }) {
  const { draft, states, focused } = flow;
  const isEditing = focused !== undefined && hasEditor(focused);
  if (isEditing && !focused.error && flow.hasNextStep)
    return <ActionButton label="Next" onPress={flow.advance} />;

  // The focused item's error is the blocker to name, even if an earlier item is unanswered.
  const hasFocusedError = isEditing && focused.isAnswered && focused.error !== null;
  const blocker = describeBlocker(draft, hasFocusedError ? [focused] : states);
  if (!blocker) return <ActionButton label="Submit" onPress={flow.submitRun} />;
  return (
    <>
      {hasFocusedError || flow.hasTriedSubmit ? (
        <ErrorText message={blocker} className="justify-center" />
      ) : (
        <Typography variant="label" color="steel" className="text-center">
          {blocker}
        </Typography>
      )}
      <ActionButton
        label="Submit"
        variant="blocked"
        accessibilityHint={blocker}
        onPress={hasFocusedError ? flow.focusNote : flow.submitRun}
      />
    </>
  );
}

export function RunFooter({ flow }: { flow: RunFlow }) {
  return (
    <ScreenFooter>
      {flow.hasStorageError && (
        <ErrorText message={STORAGE_ERROR_MESSAGE} className="justify-center" />
      )}
      {flow.focus?.isKeypadOpen ? (
        <Keypad
          onKey={flow.pressKey}
          actionLabel={flow.hasNextStep ? 'Next' : 'Submit'}
          onAction={flow.advance}
        />
      ) : (
        <SubmitControls flow={flow} />
      )}
    </ScreenFooter>
  );
}
