import { useTranslation } from 'react-i18next';

import { EstimateDisclaimer } from '@/components/EstimateDisclaimer';
import { InfoTile, TileRow } from '@/components/InfoTile';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeader } from '@/components/SectionHeader';
import { REQUIRED_DAYS } from '@/domain/presence';
import type { ReportData } from '@/domain/reports/reportData';
import { useFormatter } from '@/hooks/useFormatter';

export function ReportSummary({ report: { sum, absences, crossings } }: { report: ReportData }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const totalName = sum.isEligibilityWindow ? 'eligibleDays' : 'rangeDays';
  return (
    <>
      <SectionHeader title={t('reports.summary')} />
      <TileRow>
        <InfoTile
          isHighlighted={sum.isEligibilityWindow}
          label={t(`reports.${totalName}`)}
          value={formatNumber(sum.eligibleDays)}
          caption={t(`reports.${totalName}Caption`, { required: REQUIRED_DAYS })}
        />
        <InfoTile
          label={t('reports.daysAbsent')}
          value={formatNumber(sum.absenceDays)}
          caption={t('reports.tripCount', { count: absences.length })}
        />
      </TileRow>
      <RowGroup>
        <ListRow
          icon="swap-horizontal"
          title={t('reports.crossings')}
          value={formatNumber(crossings.length)}
        />
      </RowGroup>
      <EstimateDisclaimer />
    </>
  );
}
