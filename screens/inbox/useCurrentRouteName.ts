import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext, useEffect, useState } from 'react';

/** For a component outside the navigator. Undefined until the first navigation. */
export function useCurrentRouteName(): string | undefined {
  const container = useContext(NavigationContainerRefContext);
  const [routeName, setRouteName] = useState<string>();

  useEffect(
    () => container?.addListener('state', () => setRouteName(container.getCurrentRoute()?.name)),
    [container],
  );

  return routeName;
}
