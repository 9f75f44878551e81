import { useEffect, useState, type ReactNode } from 'react';
import { Provider as StoreProvider } from 'react-redux';

import { AccountSessionContext, AuthUserContext } from '@/hooks/useAccountSession';
import { useServices } from '@/hooks/useServices';
import { ReadErrorScreen } from '@/screens/AccountLoading';
import type { AuthUser } from '@/services/auth';
import { openAccountSession, type AccountSession } from '@/store/accountSession';

/** Opens the stored records of `user` and syncs them for as long as it is mounted. */
export function AccountProvider({ user, children }: { user: AuthUser; children: ReactNode }) {
  const services = useServices();
  const [session, setSession] = useState<AccountSession | 'FAILED' | null>(null);
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    let isCurrent = true;
    const whenOpened = openAccountSession(user.id, services).then(
      (openedSession) => {
        if (isCurrent) {
          openedSession.startSync();
          setSession(openedSession);
        }
        return openedSession;
      },
      (error: unknown) => {
        services.crashReporter.reportError(error);
        if (isCurrent) setSession('FAILED');
      },
    );
    return () => {
      isCurrent = false;
      void whenOpened.then((openedSession) => openedSession?.close());
    };
  }, [user.id, services, attemptCount]);

  if (session === null) return null;
  if (session === 'FAILED') {
    return <ReadErrorScreen onRetry={() => setAttemptCount(attemptCount + 1)} />;
  }
  return (
    <AuthUserContext value={user}>
      <AccountSessionContext value={session}>
        <StoreProvider store={session.store}>{children}</StoreProvider>
      </AccountSessionContext>
    </AuthUserContext>
  );
}
