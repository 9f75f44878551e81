import type { TFunction } from 'i18next';

import { MAX_PRE_PR_CREDIT, type StatusSum } from '../presence';
import type { ReportData } from './reportData';
import type { Table, TableRow } from './tableLayout';

export function createProfileTable({ profile }: ReportData, t: TFunction): Table {
  const { prStartDate, temporaryStartDate, excludedPeriods } = profile;
  const rows = [
    ...(temporaryStartDate ? [[t('reportPdf.profile.temporaryStart'), temporaryStartDate]] : []),
    [t('reportPdf.profile.prStart'), prStartDate],
    ...excludedPeriods.map((period) => [
      t('reportPdf.profile.excludedPeriod'),
      t('reportPdf.dateRange', { ...period }),
    ]),
  ];
  return {
    heading: t('reportPdf.profile.heading'),
    columns: [
      { title: t('reportPdf.profile.status'), width: 275 },
      { title: t('reportPdf.profile.dates'), width: 400 },
    ],
    rows: rows.map((cells) => ({ cells })),
  };
}

export function createSumTable({ sum }: ReportData, t: TFunction): Table {
  const formatNumber = (value: number) => t('common.number', { value });

  function createStatusRows(status: 'pr' | 'prePr', terms: StatusSum, credit: number): TableRow[] {
    if (!terms.range) return [];
    const { calendarDays, absenceDays, excludedDays, countedDays } = terms;
    const numbers = [calendarDays, absenceDays, excludedDays, countedDays, credit];
    const dates = t('reportPdf.dateRange', { ...terms.range });
    return [
      {
        cells: [t(`reportPdf.sum.${status}`), ...numbers.map(formatNumber)],
        details: [t(`reportPdf.sum.${status}Detail`, { dates, max: MAX_PRE_PR_CREDIT })],
      },
    ];
  }

  const termNames = [
    'calendarDays',
    'absenceDays',
    'excludedDays',
    'countedDays',
    'credit',
  ] as const;
  return {
    heading: t('reportPdf.sum.heading'),
    columns: [
      { title: t('reportPdf.sum.status'), width: 175 },
      ...termNames.map((name) => ({
        title: t(`reportPdf.sum.${name}`),
        width: 100,
        isNumeric: true,
      })),
    ],
    rows: [
      ...createStatusRows('prePr', sum.prePr, sum.prePrCredit),
      ...createStatusRows('pr', sum.pr, sum.prDays),
      {
        cells: [t('reportPdf.sum.total'), '', '', '', '', formatNumber(sum.eligibleDays)],
        isSum: true,
      },
    ],
  };
}
