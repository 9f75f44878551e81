import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { SectionHeader } from '@/components/SectionHeader';
import { MAX_PRE_PR_CREDIT, type StatusSum } from '@/domain/presence';
import { useFormatter } from '@/hooks/useFormatter';
import { useAppSelector } from '@/store/hooks';
import { selectPresenceEstimate } from '@/store/presence/selectors';

import { SumRow } from './SumRow';

/** Renders nothing if the window holds no day of `status`. */
function StatusSection({ status, sum }: { status: 'pr' | 'prePr'; sum: StatusSum }) {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatter();
  if (!sum.range) return null;

  return (
    <>
      <SectionHeader title={t(`countDetail.${status}`)} />
      <Card>
        <SumRow
          label={t('countDetail.calendarDays')}
          note={formatDateRange(sum.range.startDate, sum.range.endDate)}
          value={sum.calendarDays}
        />
        <SumRow label={t('countDetail.absentDays')} operator="−" value={sum.absenceDays} />
        {sum.excludedDays > 0 && (
          <SumRow label={t('countDetail.excludedDays')} operator="−" value={sum.excludedDays} />
        )}
        <SumRow isResult label={t(`countDetail.${status}Days`)} value={sum.countedDays} />
      </Card>
    </>
  );
}

/** Every term of today's total. */
export function PresenceSum() {
  const { t } = useTranslation();
  const { pr, prePr, prDays, prePrDays, prePrCredit, eligibleDays } =
    useAppSelector(selectPresenceEstimate);
  const creditNote = prePrCredit === MAX_PRE_PR_CREDIT ? 'cappedCredit' : 'halfCredit';

  return (
    <>
      <SectionHeader title={t('countDetail.total')} />
      <Card>
        <SumRow label={t('countDetail.prDays')} value={prDays} />
        <SumRow
          label={t('countDetail.prePrCredit')}
          note={
            prePr.range
              ? t(`countDetail.${creditNote}`, { prePrDays, maxCredit: MAX_PRE_PR_CREDIT })
              : t('countDetail.noCredit')
          }
          operator="+"
          value={prePrCredit}
        />
        <SumRow
          isResult
          label={t('countDetail.eligibleDays')}
          note={Number.isInteger(prePrCredit) ? undefined : t('countDetail.roundedDown')}
          value={eligibleDays}
        />
      </Card>
      <StatusSection status="pr" sum={pr} />
      <StatusSection status="prePr" sum={prePr} />
    </>
  );
}
