import { AccountLoadingScreen } from '../screens/AccountLoadingScreen';
import { AlertsScreen } from '../screens/AlertsScreen';
import { CreditsScreen } from '../screens/CreditsScreen';
import { DeleteAccountScreen } from '../screens/DeleteAccountScreen';
import { EditProfileScreen } from '../screens/EditProfileScreen';
import { LegalPageScreen } from '../screens/LegalPageScreen';
import { LegalScreen } from '../screens/LegalScreen';
import { NewRequestScreen } from '../screens/newRequest/NewRequestScreen';
import { PaywallScreen } from '../screens/PaywallScreen';
import { ProfileSetupScreen } from '../screens/ProfileSetupScreen';
import { PurchasesScreen } from '../screens/PurchasesScreen';
import { RepliesScreen } from '../screens/RepliesScreen';
import { ReplyCameraScreen } from '../screens/ReplyCameraScreen';
import { ReplyViewerScreen } from '../screens/ReplyViewerScreen';
import { RequestDetailScreen } from '../screens/RequestDetailScreen';
import { RequestPdfScreen } from '../screens/RequestPdfScreen';
import { RequestSubmittedScreen } from '../screens/RequestSubmittedScreen';
import { SalesScreen } from '../screens/SalesScreen';
import { SearchScreen } from '../screens/SearchScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { useAccount } from '../services/account';
import { useDeletionRecovery } from '../services/accountDeletion';
import { BackgroundSync } from './BackgroundSync';
import { ScreenCoverProvider } from './ScreenCoverProvider';
import { Stack, STACK_OPTIONS } from './stack';
import { TabNavigator } from './TabNavigator';
import { usePendingLinkNavigation } from './useDeepLinks';

/** The tabs are the first screen that needs a profile, so a pending link opens from here. */
function HomeScreen() {
  usePendingLinkNavigation();
  return (
    <>
      <BackgroundSync />
      <TabNavigator />
    </>
  );
}

export function SignedInNavigator() {
  const { data: account, error, refetch } = useAccount();
  useDeletionRecovery();
  if (!account) return <AccountLoadingScreen error={error} onRetry={refetch} />;

  return (
    <Stack.Navigator
      screenLayout={(props) => <ScreenCoverProvider {...props} />}
      screenOptions={STACK_OPTIONS}
    >
      {account.acceptedTermsAt === undefined ? (
        <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
      ) : (
        <>
          <Stack.Screen name="Tabs" component={HomeScreen} />
          <Stack.Screen
            name="Search"
            component={SearchScreen}
            options={{ presentation: 'transparentModal', animation: 'fade' }}
          />
          <Stack.Screen name="Sales" component={SalesScreen} />
          {/* The back swipe would compete with the signature pad. */}
          <Stack.Screen
            name="NewRequest"
            component={NewRequestScreen}
            options={{ gestureEnabled: false }}
          />
          <Stack.Screen name="RequestSubmitted" component={RequestSubmittedScreen} />
          <Stack.Screen name="RequestDetail" component={RequestDetailScreen} />
          <Stack.Screen name="RequestPdf" component={RequestPdfScreen} />
          <Stack.Screen name="Replies" component={RepliesScreen} />
          <Stack.Screen name="Alerts" component={AlertsScreen} />
          <Stack.Screen name="Credits" component={CreditsScreen} />
          <Stack.Screen name="EditProfile" component={EditProfileScreen} />
          <Stack.Screen name="Purchases" component={PurchasesScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
          <Stack.Screen name="Legal" component={LegalScreen} />
          {/* Not native modals: those would cover the dialogs and the snackbar. */}
          <Stack.Group screenOptions={{ animation: 'slide_from_bottom', gestureEnabled: false }}>
            <Stack.Screen name="Paywall" component={PaywallScreen} />
            <Stack.Screen name="ReplyCamera" component={ReplyCameraScreen} />
            <Stack.Screen name="ReplyViewer" component={ReplyViewerScreen} />
          </Stack.Group>
        </>
      )}
      <Stack.Screen name="LegalPage" component={LegalPageScreen} />
    </Stack.Navigator>
  );
}
