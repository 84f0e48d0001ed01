import {
  NavigationContainer,
  useNavigationContainerRef,
  type Theme,
} from '@react-navigation/native';
import { useMemo } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { useColors } from '../hooks/useColors';
import { useAppSelector } from '../hooks/useStore';
import { UserContext } from '../hooks/useUser';
import { DeferInviteContext } from '../screens/auth/defer-invite-context';
import { FONTS } from '../theme/tokens';
import { ScreenStack } from './ScreenStack';
import { SignedInStack } from './SignedInStack';
import { AUTH_SCREENS } from './stacks/auth';
import { useInviteLinks } from './useInviteLinks';

const NAVIGATION_FONTS: Theme['fonts'] = {
  regular: { fontFamily: FONTS.regular, fontWeight: 'normal' },
  medium: { fontFamily: FONTS.semibold, fontWeight: 'normal' },
  bold: { fontFamily: FONTS.bold, fontWeight: 'normal' },
  heavy: { fontFamily: FONTS.display, fontWeight: 'normal' },
};

function useNavigationTheme(): Theme {
  const dark = useColorScheme() === 'dark';
  const colors = useColors();
  return useMemo(
    () => ({
      dark,
      fonts: NAVIGATION_FONTS,
      colors: {
        primary: colors.stripe,
        background: colors.linen,
        card: colors.surface,
        text: colors.iron,
        border: colors.seam,
        notification: colors.danger,
      },
    }),
    [dark, colors],
  );
}

export function AppNavigator() {
  const theme = useNavigationTheme();
  const user = useAppSelector(state => state.session.user);
  const containerRef = useNavigationContainerRef();
  const { deferInvite, openDeferredInvite } = useInviteLinks(containerRef);
  return (
    // The key discards the navigation history when the user changes.
    <NavigationContainer
      key={user?.id}
      ref={containerRef}
      onReady={openDeferredInvite}
      theme={theme}
      documentTitle={{ enabled: false }}
    >
      <StatusBar barStyle={theme.dark ? 'light-content' : 'dark-content'} />
      {user ? (
        <UserContext value={user}>
          <DeferInviteContext value={deferInvite}>
            <SignedInStack />
          </DeferInviteContext>
        </UserContext>
      ) : (
        <ScreenStack screens={AUTH_SCREENS} />
      )}
    </NavigationContainer>
  );
}
