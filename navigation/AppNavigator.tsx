import { NavigationContainer, type Theme } from '@react-navigation/native';
import { useMemo } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { useColors } from '../hooks/useColors';
import { useAppSelector } from '../hooks/useStore';
import { UserContext } from '../hooks/useUser';
import { FONTS } from '../theme/tokens';
import { ScreenStack } from './ScreenStack';
import { SignedInStack } from './SignedInStack';
import { AUTH_SCREENS } from './stacks/auth';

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
  return (
    // The key discards the navigation history when the user changes.
    <NavigationContainer key={user?.id} theme={theme} documentTitle={{ enabled: false }}>
      <StatusBar barStyle={theme.dark ? 'light-content' : 'dark-content'} />
      {user ? (
        <UserContext value={user}>
          <SignedInStack />
        </UserContext>
      ) : (
        <ScreenStack screens={AUTH_SCREENS} />
      )}
    </NavigationContainer>
  );
}
