import { useTranslation } from 'react-i18next';

import { InfoTile, TileRow } from '@/components/InfoTile';
import { REQUIRED_DAYS, type ApplicationDateEstimate } from '@/domain/presence';
import { useFormatter } from '@/hooks/useFormatter';

interface TotalTilesProps {
  estimate: ApplicationDateEstimate;
  hasPlans: boolean;
}

export function TotalTiles({ estimate: { eligibleDays, surplusDays }, hasPlans }: TotalTilesProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const balance = surplusDays < 0 ? 'shortfall' : 'surplus';

  return (
    <TileRow>
      <InfoTile
        isHighlighted
        label={t('countDetail.eligibleDays')}
        value={formatNumber(eligibleDays)}
        caption={hasPlans ? t('applicationDate.withPlans') : t('simulator.noPlansYet')}
      />
      <InfoTile
        label={t(`applicationDate.${balance}.label`)}
        value={formatNumber(Math.abs(surplusDays))}
        caption={t(`applicationDate.${balance}.caption`, { requiredDays: REQUIRED_DAYS })}
      />
    </TileRow>
  );
}
