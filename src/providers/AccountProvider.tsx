import { useEffect, useState, type ReactNode } from 'react';
import { Provider as StoreProvider } from 'react-redux';

import { AccountSessionContext, AuthUserContext } from '@/hooks/useAccountSession';
import { useServices } from '@/hooks/useServices';
import { ReadErrorScreen, type ReadFailure } from '@/screens/AccountLoading';
import type { AuthUser } from '@/services/auth';
import {
  openAccountSession,
  recoverAccountSession,
  type AccountSession,
} from '@/store/accountSession';
import { NewerFormatError } from '@/store/persistence';

const ATTEMPTS = {
  OPEN: { openSession: openAccountSession, failure: 'READ_FAILED' },
  RETRY: { openSession: openAccountSession, failure: 'RETRY_FAILED' },
  RECOVER: { openSession: recoverAccountSession, failure: 'RECOVERY_FAILED' },
} as const;

/** Opens the stored records of `user` and syncs them for as long as it is mounted. */
export function AccountProvider({ user, children }: { user: AuthUser; children: ReactNode }) {
  const services = useServices();
  const [session, setSession] = useState<AccountSession | ReadFailure | null>(null);
  // Each attempt is a new object, so that repeating its kind runs the effect again.
  const [attempt, setAttempt] = useState<{ kind: keyof typeof ATTEMPTS }>({ kind: 'OPEN' });

  useEffect(() => {
    let isCurrent = true;
    const { openSession, failure } = ATTEMPTS[attempt.kind];
    const whenOpened = openSession(user.id, services).then(
      (openedSession) => {
        if (isCurrent) {
          openedSession.startSync();
          setSession(openedSession);
        }
        return openedSession;
      },
      (error: unknown) => {
        services.crashReporter.reportError(error);
        if (isCurrent) setSession(error instanceof NewerFormatError ? 'NEWER_FORMAT' : failure);
      },
    );
    return () => {
      isCurrent = false;
      void whenOpened.then((openedSession) => openedSession?.close());
    };
  }, [user.id, services, attempt]);

  if (session === null) return null;
  if (typeof session === 'string') {
    return (
      <ReadErrorScreen
        failure={session}
        onRetry={() => setAttempt({ kind: 'RETRY' })}
        onRecover={() => setAttempt({ kind: 'RECOVER' })}
      />
    );
  }
  return (
    <AuthUserContext value={user}>
      <AccountSessionContext value={session}>
        <StoreProvider store={session.store}>{children}</StoreProvider>
      </AccountSessionContext>
    </AuthUserContext>
  );
}
