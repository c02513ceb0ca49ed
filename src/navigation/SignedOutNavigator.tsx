import { LegalPageScreen } from '../screens/LegalPageScreen';
import { OnboardingScreen } from '../screens/OnboardingScreen';
import { SignInCodeScreen } from '../screens/SignInCodeScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { usePendingRevocation } from '../services/auth';
import { useSettingsStore } from '../stores/settings';
import { Stack, STACK_OPTIONS } from './stack';

export function SignedOutNavigator() {
  usePendingRevocation();
  const hasAcknowledgedRules = useSettingsStore((state) => state.hasAcknowledgedRules);
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      {hasAcknowledgedRules ? (
        <>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
        </>
      ) : (
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      )}
      <Stack.Screen name="LegalPage" component={LegalPageScreen} />
    </Stack.Navigator>
  );
}
