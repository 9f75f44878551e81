import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CrossingHandlerContext } from '@/hooks/useCrossingHandler';
import { useRecordCrossing } from '@/hooks/useRecordCrossing';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import type { ShortcutListener } from '@/services/appShortcuts';
import { useAppSelector } from '@/store/hooks';
import { selectNextDirection } from '@/store/trips/selectors';

/**
 * Gives the app icon's shortcut and Home's button one handler. It wraps the tabs, because a hidden
 * tab is frozen and could not keep the shortcut current.
 */
export function CrossingProvider({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const { appShortcuts, crashReporter } = useServices();
  const recordCrossing = useRecordCrossing();
  const direction = useAppSelector(selectNextDirection);
  const showToast = useToast();
  const handleShortcut = useEffectEvent<ShortcutListener>((use) =>
    use === 'EXPIRED' ? showToast({ message: t('tap.shortcutExpired') }) : recordCrossing(use),
  );

  useEffect(() => {
    const title = t(`tap.button.${direction}`);
    appShortcuts.setShortcut({ direction, title }).catch(crashReporter.reportError);
  }, [appShortcuts, crashReporter, direction, t]);

  // The pressed direction is passed on, so that an outdated shortcut is refused and not reversed.
  useEffect(() => appShortcuts.subscribe((use) => handleShortcut(use)), [appShortcuts]);

  return <CrossingHandlerContext value={recordCrossing}>{children}</CrossingHandlerContext>;
}
