import { useTranslation } from 'react-i18next';

import { InfoTile, TileRow } from '@/components/InfoTile';
import { Notice } from '@/components/Notice';
import { REQUIRED_DAYS } from '@/domain/presence';
import { useEligibilityDateText } from '@/hooks/useEligibilityDateText';
import { useFormatter } from '@/hooks/useFormatter';
import { useAppSelector } from '@/store/hooks';
import { selectPresenceEstimate } from '@/store/presence/selectors';
import { selectOpenTrip } from '@/store/trips/selectors';

export function EstimateTiles() {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const formatEligibilityDate = useEligibilityDateText();
  const isOutside = useAppSelector(selectOpenTrip) !== undefined;
  const { eligibleDays, eligibilityDate, daysRemaining, progress, isRequirementMet } =
    useAppSelector(selectPresenceEstimate);

  if (isRequirementMet) {
    return (
      <>
        <Notice
          tone="success"
          title={t('home.requirementMet')}
          message={t('home.requirementMetMessage')}
        />
        <TileRow>
          <InfoTile
            label={t('home.earliestDate')}
            value={t('home.today')}
            caption={t('home.byDaysAlone')}
          />
          <InfoTile
            label={t('home.daysRemaining')}
            value={formatNumber(daysRemaining)}
            caption={t('home.surplusDays', { count: eligibleDays - REQUIRED_DAYS })}
          />
        </TileRow>
      </>
    );
  }

  return (
    <TileRow>
      <InfoTile
        label={t('home.earliestDate')}
        value={formatEligibilityDate(eligibilityDate)}
        caption={isOutside ? t('home.ifYouReturnToday') : t('home.ifYouStay')}
      />
      <InfoTile
        label={t('home.daysRemaining')}
        value={formatNumber(daysRemaining)}
        caption={t('home.percentDone', { percent: Math.floor(progress * 100) })}
      />
    </TileRow>
  );
}
