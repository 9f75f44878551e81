import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/Badge';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeader } from '@/components/SectionHeader';
import type { DateRange } from '@/domain/dates';
import type { Report } from '@/domain/records/report';
import { useFormatter } from '@/hooks/useFormatter';
import { useToast } from '@/hooks/useToast';
import { selectDocuments, selectReports } from '@/store/documents/selectors';
import { useAppSelector } from '@/store/hooks';

/** A row opens its saved PDF or, without one, passes its dates to `onSelectRange`. */
export function PastReports({ onSelectRange }: { onSelectRange: (range: DateRange) => void }) {
  const { t } = useTranslation();
  const { formatDate, formatDateRange } = useFormatter();
  const navigation = useNavigation();
  const showToast = useToast();
  const reports = useAppSelector(selectReports);
  const documents = useAppSelector(selectDocuments);

  function restoreRange({ rangeStart, rangeEnd }: Report) {
    onSelectRange({ startDate: rangeStart, endDate: rangeEnd });
    showToast({ message: t('reports.rangeRestored') });
  }

  return (
    <>
      <SectionHeader title={t('reports.past')} />
      {reports.length === 0 && <Notice icon="history" message={t('reports.noPast')} />}
      <RowGroup>
        {reports.map((report) => {
          const document = documents.find(({ id }) => id === report.documentId);
          return (
            <ListRow
              key={report.id}
              title={formatDateRange(report.rangeStart, report.rangeEnd)}
              subtitle={t('reports.pastSummary', {
                count: report.eligibleDays,
                date: formatDate(report.generatedAt),
              })}
              badge={document && <Badge label={t('reports.savedBadge')} />}
              hasChevron={document !== undefined}
              onPress={() =>
                document
                  ? navigation.navigate('DocumentViewer', { documentId: document.id })
                  : restoreRange(report)
              }
            />
          );
        })}
      </RowGroup>
    </>
  );
}
