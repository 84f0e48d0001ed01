import type { NavigationContainerRef } from '@react-navigation/native';
import { findLinkedInviteCode } from '@sidetowel/shared';
import { useCallback, useEffect, useRef } from 'react';
import { useServices } from '../hooks/useServices';

/** Opens each invite link on the accept screen. Call `openDeferredInvite` when a navigator mounts. */
export function useInviteLinks(navigation: NavigationContainerRef<ReactNavigation.RootParamList>) {
  const { links } = useServices().device;
  const deferredCodeRef = useRef<string>(null);

  const deferInvite = useCallback((code: string) => {
    deferredCodeRef.current = code;
  }, []);

  const openDeferredInvite = useCallback(() => {
    const code = deferredCodeRef.current;
    if (!code || !navigation.isReady()) return;
    deferredCodeRef.current = null;
    navigation.navigate('AcceptInvite', { code });
  }, [navigation]);

  useEffect(
    () =>
      links.subscribe(url => {
        const code = findLinkedInviteCode(url);
        if (!code) return;
        deferInvite(code);
        openDeferredInvite();
      }),
    [links, deferInvite, openDeferredInvite],
  );

  return { deferInvite, openDeferredInvite };
}
