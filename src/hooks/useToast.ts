import { createContext } from 'react';

import { createRequiredContext } from './createRequiredContext';

export interface Toast {
  message: string;
  /** `expiresInMs` removes the action while the message is still shown. */
  action?: { label: string; onPress: () => void; expiresInMs?: number };
  durationMs?: number;
}

/** Shows `toast` instead of the current one. Null hides the current one. */
type ShowToast = (toast: Toast | null) => void;

export const [ShowToastContext, useToast] = createRequiredContext<ShowToast>('ShowToastContext');

export const CurrentToastContext = createContext<Toast | null>(null);
