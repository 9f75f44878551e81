import { useTranslation } from 'react-i18next';

import { useAppSelector } from '@/store/hooks';
import { selectPresenceEstimate } from '@/store/presence/selectors';

import { Notice } from './Notice';

/** Says why the wait is longer than the days remaining. Renders nothing if it is not. */
export function WaitNotice() {
  const { t } = useTranslation();
  const { waitDays, daysRemaining, waitExplanation } = useAppSelector(selectPresenceEstimate);
  if (!waitExplanation) return null;

  const { mainReason } = waitExplanation;
  return (
    <Notice
      icon="timer-sand"
      message={
        waitDays === null
          ? t(`wait.notReachable.${mainReason}`)
          : t(`wait.longer.${mainReason}`, { waitDays, daysRemaining })
      }
    />
  );
}
