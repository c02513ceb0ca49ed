import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';

import { useSessionScope } from '../services/SessionProvider';
import { navigationTheme } from '../theme';
import { SignedInNavigator } from './SignedInNavigator';
import { SignedOutNavigator } from './SignedOutNavigator';

export const navigationRef = createNavigationContainerRef();

export function RootNavigator() {
  const { session } = useSessionScope();
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
    >
      {session ? <SignedInNavigator /> : <SignedOutNavigator />}
    </NavigationContainer>
  );
}
