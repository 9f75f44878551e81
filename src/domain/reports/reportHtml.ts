import type { TFunction } from 'i18next';

import {
  createPrintableHtml,
  escapeHtml,
  LETTER_PORTRAIT,
  type PrintableHtml,
} from '../documents/printableHtml';
import { REQUIRED_DAYS } from '../presence';
import { splitIntoPages } from './splitIntoPages';
import { createProfileTable, createSumTable } from './presenceTables';
import type { ReportData } from './reportData';
import { DISCLAIMER_HEIGHT, REPORT_CSS, SUMMARY_HEIGHT } from './reportStyle';
import { layOutEmptyTable, type Block } from './tableLayout';
import { createAbsenceTable, createCrossingTable } from './travelTables';

interface ReportHtmlOptions {
  t: TFunction;
  language: string;
  /** Printed at the top of every page. */
  ownerName: string;
}

function layOutSummary({ range, sum, today }: ReportData, t: TFunction): Block {
  const kind = sum.isEligibilityWindow ? 'eligibility' : 'range';
  const values = { ...range, today, required: REQUIRED_DAYS };
  const html = `
    <h1>${escapeHtml(t('reportPdf.title'))}</h1>
    <p class="muted">${escapeHtml(t('reportPdf.subtitle', values))}</p>
    <div class="total">
      <p><b>${escapeHtml(t(`reportPdf.total.${kind}Label`, values))}</b></p>
      <p class="figure">${escapeHtml(t('common.days', { count: sum.eligibleDays }))}</p>
      <p>${escapeHtml(t(`reportPdf.total.${kind}Note`, values))}</p>
    </div>`;
  return { html, height: SUMMARY_HEIGHT };
}

function layOutDisclaimer(t: TFunction): Block {
  const html = `
    <h2>${escapeHtml(t('reportPdf.disclaimer.heading'))}</h2>
    <p>${escapeHtml(t('reportPdf.disclaimer.method'))}</p>
    <p>${escapeHtml(t('reportPdf.disclaimer.unofficial'))}</p>
    <p><b>${escapeHtml(t('common.estimateOnly'))}</b></p>`;
  return { html, height: DISCLAIMER_HEIGHT };
}

export function createReportHtml(report: ReportData, options: ReportHtmlOptions): PrintableHtml {
  const { t, language, ownerName } = options;
  const pages = splitIntoPages(
    [
      layOutSummary(report, t),
      createProfileTable(report, t),
      createSumTable(report, t),
      report.absences.length > 0
        ? createAbsenceTable(report, t, language)
        : layOutEmptyTable(t('reportPdf.absences.heading'), t('reportPdf.absences.empty')),
      report.crossings.length > 0
        ? createCrossingTable(report, t)
        : layOutEmptyTable(t('reportPdf.crossings.heading'), t('reportPdf.crossings.empty')),
      layOutDisclaimer(t),
    ],
    (heading) => t('reportPdf.continued', { heading }),
  );

  return createPrintableHtml({
    title: t('reportPdf.title'),
    paperSize: LETTER_PORTRAIT,
    css: REPORT_CSS,
    pages: pages.map((content, index) => {
      const pageNumber = t('reportPdf.pageNumber', { number: index + 1, total: pages.length });
      return `<header><span>${escapeHtml(ownerName)}</span><span>${escapeHtml(pageNumber)}</span></header>${content}`;
    }),
  });
}
