import { signInSchema } from '@sidetowel/shared';
import { FormikProvider } from 'formik';
import { useRef } from 'react';
import { View, type TextInput } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { BrandMark } from '../../components/BrandMark';
import { FormEmailField, FormPasswordField } from '../../components/forms/FormTextField';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ScrollContent } from '../../components/layout/scrolling';
import { Notice } from '../../components/Notice';
import { Typography } from '../../components/Typography';
import { useApiForm } from '../../hooks/useApiForm';
import { useAppNavigation } from '../../hooks/useNavigation';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useSignInMutation } from '../../store/endpoints/auth';
import { startSession } from '../../store/session-thunks';

export function SignInScreen() {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const wasRejected = useAppSelector(state => state.session.wasRejected);
  const passwordRef = useRef<TextInput>(null);
  const [signIn] = useSignInMutation();
  const form = useApiForm({
    initialValues: { email: '', password: '' },
    schema: signInSchema,
    save: async input => dispatch(startSession(await signIn(input).unwrap())),
  });

  return (
    <FormikProvider value={form}>
      <ScreenFrame>
        <ScrollContent>
          <View className="gap-1 pb-4 pt-16">
            <BrandMark />
            <Typography variant="figure" role="heading" className="pt-2">
              Sidetowel
            </Typography>
            <Typography variant="lead" color="steel">
              Every check, every kitchen, on record.
            </Typography>
          </View>
          {wasRejected && (
            <Notice message="You were signed out. Sign in again to send anything saved on this phone." />
          )}
          <FormEmailField
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => passwordRef.current?.focus()}
          />
          <FormPasswordField ref={passwordRef} enterKeyHint="go" onSubmitEditing={form.submit} />
          <ActionButton
            label="Forgot password?"
            variant="text"
            size="small"
            className="-my-2 self-end"
            onPress={() => navigation.navigate('RequestResetCode', { email: form.values.email })}
          />
          {form.saveError && <Notice tone="danger" message={form.saveError.message} />}
          <ActionButton label="Sign in" isLoading={form.isSubmitting} onPress={form.submit} />
          <ActionButton
            label="I have an invite"
            variant="secondary"
            onPress={() => navigation.navigate('EnterInviteCode')}
          />
          <View className="flex-row flex-wrap items-center justify-center">
            <Typography color="steel">New here?</Typography>
            <ActionButton
              label="Set up your restaurant"
              variant="text"
              size="small"
              onPress={() => navigation.navigate('CreateAccount')}
            />
          </View>
        </ScrollContent>
      </ScreenFrame>
    </FormikProvider>
  );
}
