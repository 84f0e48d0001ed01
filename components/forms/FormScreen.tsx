import { FormikProvider, type FormikValues } from 'formik';
import type { ReactNode } from 'react';
import type { ApiForm } from '../../hooks/useApiForm';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { ActionButton, type ActionButtonProps } from '../ActionButton';
import { ScreenFooter } from '../layout/ScreenFrame';
import { ScrollContent } from '../layout/scrolling';
import { StackScreen, type StackScreenProps } from '../layout/StackScreen';
import { ErrorText } from '../Notice';

interface FormScreenProps<Values extends FormikValues> extends StackScreenProps {
  form: ApiForm<Values>;
  submitLabel: string;
  submitVariant?: ActionButtonProps['variant'];
  /** Shown above the button while there is no error. */
  footerNote?: ReactNode;
  /** For `children` that are themselves a scrolling list. */
  hasOwnScrollView?: boolean;
  /** For a form that only confirms an action, so that leaving it loses no data. */
  skipsDiscardPrompt?: boolean;
}

/** A form with its button at the bottom. It asks before losing changes. */
export function FormScreen<Values extends FormikValues>({
  form,
  submitLabel,
  submitVariant,
  footerNote,
  hasOwnScrollView,
  skipsDiscardPrompt,
  children,
  ...screenProps
}: FormScreenProps<Values>) {
  useDiscardGuard(form.dirty && !skipsDiscardPrompt, form.isSaved);
  return (
    <FormikProvider value={form}>
      <StackScreen {...screenProps}>
        {hasOwnScrollView ? children : <ScrollContent>{children}</ScrollContent>}
        <ScreenFooter>
          {form.errorSummary ? (
            <ErrorText message={form.errorSummary} className="justify-center" />
          ) : (
            footerNote
          )}
          <ActionButton
            label={submitLabel}
            variant={submitVariant}
            isLoading={form.isSubmitting}
            onPress={form.submit}
          />
        </ScreenFooter>
      </StackScreen>
    </FormikProvider>
  );
}
