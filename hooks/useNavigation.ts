import { useNavigation, useRoute } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

/** Declared in navigation/routes.ts. */
type Routes = {
  [Name in keyof ReactNavigation.RootParamList]: ReactNavigation.RootParamList[Name];
};

export function useAppNavigation(): NativeStackNavigationProp<Routes> {
  return useNavigation<NativeStackNavigationProp<Routes>>();
}

export function useRouteParams<Name extends keyof Routes>(): Routes[Name] {
  return useRoute().params as Routes[Name];
}
