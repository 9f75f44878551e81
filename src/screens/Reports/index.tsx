import { useTranslation } from 'react-i18next';

import { bindField } from '@/components/bindField';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { DateField } from '@/components/DateField';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';

import { PastReports } from './PastReports';
import { ReportSummary } from './ReportSummary';
import { useReport } from './useReport';
import { useReportActions, type ReportAction } from './useReportActions';

const DATE_LENGTH = 'YYYY-MM-DD'.length;

export function ReportsScreen() {
  const { t } = useTranslation();
  const { form, report, today, defaultRange, omitsTodaysCrossing } = useReport();
  const { runningAction, runAction } = useReportActions();

  function bindAction(action: ReportAction) {
    return {
      isLoading: runningAction === action,
      isDisabled: report === null || runningAction !== null,
      onPress: () => void (report && runAction(action, report)),
    };
  }

  /** An invalid date disables the buttons, so its error is shown as soon as it is complete. */
  function bindDate(name: 'startDate' | 'endDate') {
    const field = bindField(form, name);
    return {
      ...field,
      error: field.value.length === DATE_LENGTH ? form.errors[name] : field.error,
      onBlur: () => void form.setFieldTouched(name),
    };
  }

  const footer = (
    <ButtonRow
      buttons={[
        { ...bindAction('print'), icon: 'printer-outline', label: t('reports.print') },
        { ...bindAction('share'), icon: 'share-variant-outline', label: t('documents.share') },
      ]}
    />
  );

  return (
    <Screen header={<StackHeader title={t('reports.title')} />} footer={footer}>
      <DateField {...bindDate('startDate')} label={t('reports.startDate')} />
      <DateField {...bindDate('endDate')} label={t('reports.endDate')} />
      {!report?.sum.isEligibilityWindow && (
        <Button
          variant="text"
          icon="restore"
          label={t('reports.useDefaultRange')}
          onPress={() => void form.setValues(defaultRange)}
        />
      )}
      {omitsTodaysCrossing && (
        <Notice
          message={t('reports.todayOmitted')}
          actions={[
            {
              label: t('reports.includeToday'),
              onPress: () => void form.setFieldValue('endDate', today),
            },
          ]}
        />
      )}
      {report && <ReportSummary report={report} />}
      <Button
        {...bindAction('save')}
        variant="text"
        icon="file-download-outline"
        label={t('reports.save')}
      />
      <PastReports onSelectRange={(range) => void form.setValues(range)} />
    </Screen>
  );
}
