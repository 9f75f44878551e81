import { useEffect, useState } from 'react';

import { useServices } from '@/hooks/useServices';
import { AccountProvider } from '@/providers/AccountProvider';
import { PendingDeletionGate } from '@/screens/DeleteAccount';
import { PasswordResetScreen } from '@/screens/PasswordReset';
import { WelcomeScreen } from '@/screens/Welcome';
import type { AuthUser } from '@/services/auth';

import { AccountNavigator } from './AccountNavigator';
import { RootStack, Stack } from './RootStack';

export function AppNavigator() {
  const { auth, appShortcuts, crashReporter, reminders } = useServices();
  // Undefined until the stored sign-in is read. The splash screen is still showing then.
  const [user, setUser] = useState<AuthUser | null>();
  useEffect(() => auth.subscribe(setUser), [auth]);

  // Both outlive the app's process, so they end with the sign-in and not with an unmount.
  useEffect(() => {
    if (user !== null) return;
    reminders.cancel().catch(crashReporter.reportError);
    appShortcuts.setShortcut(null).catch(crashReporter.reportError);
  }, [user, appShortcuts, crashReporter, reminders]);

  if (user === undefined) return null;
  if (user === null) {
    return (
      <RootStack>
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
        <Stack.Screen name="PasswordReset" component={PasswordResetScreen} />
      </RootStack>
    );
  }
  return (
    <AccountProvider key={user.id} user={user}>
      <PendingDeletionGate>
        <AccountNavigator />
      </PendingDeletionGate>
    </AccountProvider>
  );
}
