import { useEffect, useState, type ReactNode } from 'react';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { CurrentToastContext, ShowToastContext, type Toast } from '@/hooks/useToast';

const DEFAULT_DURATION_MS = 6000;

/** Holds the current toast. `Screen` draws it, since only a screen knows where its buttons are. */
export function ToastProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<Toast | null>(null);
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(null), toast.durationMs ?? DEFAULT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ShowToastContext value={setToast}>
      <CurrentToastContext value={toast}>{children}</CurrentToastContext>
    </ShowToastContext>
  );
}
