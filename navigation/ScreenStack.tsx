import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { RootRoutes } from './routes';
import type { ScreenMap } from './screen-map';

const Stack = createNativeStackNavigator();

/** A native stack whose first screen is its initial route. Each screen draws its own header. */
export function ScreenStack({ screens }: { screens: Partial<ScreenMap<RootRoutes>> }) {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {/* A change of first screen also removes the screens that were pushed over the old one. */}
      <Stack.Group navigationKey={Object.keys(screens)[0]}>
        {Object.entries(screens).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Group>
    </Stack.Navigator>
  );
}
