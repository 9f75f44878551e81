import { useEffect, useMemo, useState, type ReactNode } from 'react';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { CurrentToastContext, ShowToastContext, type Toast } from '@/hooks/useToast';

const DEFAULT_DURATION_MS = 6000;

/** Holds the current toast. `Screen` draws it, since only a screen knows where its buttons are. */
export function ToastProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<Toast | null>(null);
  const [expiredAction, setExpiredAction] = useState<Toast['action']>();
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return;
    const { action, durationMs = DEFAULT_DURATION_MS } = toast;
    const timers = [
      setTimeout(() => setToast(null), durationMs),
      setTimeout(() => setExpiredAction(action), action?.expiresInMs ?? durationMs),
    ];
    return () => timers.forEach(clearTimeout);
  }, [toast]);

  const visibleToast = useMemo(
    () => (toast && toast.action === expiredAction ? { message: toast.message } : toast),
    [toast, expiredAction],
  );

  return (
    <ShowToastContext value={setToast}>
      <CurrentToastContext value={visibleToast}>{children}</CurrentToastContext>
    </ShowToastContext>
  );
}
