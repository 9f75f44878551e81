import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { createPdfFileName } from '@/domain/documents/fileName';
import type { ReportData } from '@/domain/reports/reportData';
import { createReportHtml } from '@/domain/reports/reportHtml';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import { recordReport, sendReportPdf } from '@/store/documents/exportReport';
import { saveDocument, type SaveFailure } from '@/store/documents/saveDocument';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectUser } from '@/store/records/selectors';

export type ReportAction = 'print' | 'share' | 'save';

export function useReportActions() {
  const { t, i18n } = useTranslation();
  const { printer, shareSheet } = useServices();
  const { formatDateRange } = useFormatter();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const ownerName = useAppSelector(selectUser)?.displayName ?? '';
  const [runningAction, setRunningAction] = useState<ReportAction | null>(null);

  const createSource = (report: ReportData) =>
    createReportHtml(report, { t, language: i18n.language, ownerName });
  const getTitle = ({ range }: ReportData) =>
    t('reports.documentTitle', { dates: formatDateRange(range.startDate, range.endDate) });
  const showFailure = (failure: SaveFailure) =>
    showToast({ message: t(`reports.failures.${failure}`) });

  async function sendReport(report: ReportData, send: (uri: string) => Promise<void>) {
    const failure = await dispatch(sendReportPdf(createSource(report), send));
    if (failure) showFailure(failure);
    else await dispatch(recordReport(report));
  }

  function shareReport(report: ReportData) {
    const fileName = createPdfFileName(getTitle(report), t('documents.defaultFileName'));
    return sendReport(report, (uri) => shareSheet.sharePdf(uri, fileName));
  }

  async function saveReport(report: ReportData) {
    const fields = { title: getTitle(report), category: 'TRAVEL', thumbnailBase64: null } as const;
    const result = await dispatch(saveDocument(createSource(report), fields));
    if ('failure' in result) return showFailure(result.failure);

    await dispatch(recordReport(report, result.documentId));
    showToast({
      message: t('reports.saved'),
      action: {
        label: t('reports.open'),
        onPress() {
          showToast(null);
          navigation.navigate('DocumentViewer', result);
        },
      },
    });
  }

  async function runAction(action: ReportAction, report: ReportData) {
    Keyboard.dismiss();
    setRunningAction(action);
    if (action === 'print') await sendReport(report, printer.printPdf);
    else if (action === 'share') await shareReport(report);
    else await saveReport(report);
    setRunningAction(null);
  }

  return { runningAction, runAction };
}
