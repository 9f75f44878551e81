import { useEffect, useState, type ReactNode } from 'react';

import { useAuthUser } from '@/hooks/useAccountSession';
import { useServices } from '@/hooks/useServices';
import { isDeletionPending } from '@/store/accountDeletion';

import { DeletionProgress } from './DeletionProgress';

/**
 * Wraps the signed-in screens, inside the account session. If the app was closed during a deletion,
 * it resumes the deletion instead of showing `children`.
 */
export function PendingDeletionGate({ children }: { children: ReactNode }) {
  const services = useServices();
  const { id: userId } = useAuthUser();
  const [isPending, setIsPending] = useState(false);

  useEffect(() => {
    isDeletionPending(userId, services).then(setIsPending, (error) =>
      services.crashReporter.reportError(error),
    );
  }, [services, userId]);

  return isPending ? <DeletionProgress /> : children;
}
