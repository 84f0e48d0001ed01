import { useRegisterPushMutation } from '../../store/endpoints/reminders';

/** Every caller shares the result of the latest registration. */
export function usePushRegistration() {
  const [registerPush, { data, isError }] = useRegisterPushMutation({
    fixedCacheKey: 'push-registration',
  });
  return { registerPush, registration: data, hasFailed: isError };
}
