import { signInSchema } from '@sidetowel/shared';
import { FormikProvider } from 'formik';
import { useRef } from 'react';
import { View, type TextInput, type ViewStyle } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { BrandMark } from '../../components/BrandMark';
import { FormEmailField, FormPasswordField } from '../../components/forms/FormTextField';
import { InputScrollView } from '../../components/layout/InputScrollView';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { useContentPadding } from '../../components/layout/scrolling';
import { Notice } from '../../components/Notice';
import { Typography } from '../../components/Typography';
import { useApiForm } from '../../hooks/useApiForm';
import { useAppNavigation } from '../../hooks/useNavigation';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useSignInMutation } from '../../store/endpoints/auth';
import { startSession } from '../../store/session-thunks';

const CENTERED_CONTENT: ViewStyle = { flexGrow: 1, justifyContent: 'center' };

export function SignInScreen() {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const wasRejected = useAppSelector(state => state.session.wasRejected);
  const contentPadding = useContentPadding();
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
        <InputScrollView contentContainerStyle={[contentPadding, CENTERED_CONTENT]}>
          <View className="gap-3">
            <View className="gap-1 py-3">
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
            <FormEmailField nextFieldRef={passwordRef} />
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
          </View>
        </InputScrollView>
      </ScreenFrame>
    </FormikProvider>
  );
}
