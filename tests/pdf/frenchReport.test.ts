import { getEligibilityWindow } from '@/domain/presence';
import { createReportData } from '@/domain/reports/reportData';
import { createReportHtml } from '@/domain/reports/reportHtml';
import { createI18n } from '@/i18n/createI18n';

import { createDriverHistory } from '../../dev/seed/driverHistory';
import { PLATFORM_SCALES, printPdf } from '../support/pdf/printPdf';

const TODAY = '2024-03-01';

test.each(PLATFORM_SCALES)('the French text fits the planned pages on %s', (_platform, scale) => {
  const { t, language } = createI18n('fr');
  const history = createDriverHistory({ tripCount: 80, today: TODAY, seed: 1 });
  const report = createReportData({ ...history, today: TODAY }, getEligibilityWindow(TODAY));
  const source = createReportHtml(report, { t, language, ownerName: 'Alex' });

  const pdf = printPdf(source, scale);

  expect(pdf.text).toContain('Historique de voyages et présence effective');
  expect(pdf.pages).toHaveLength(source.pageCount);
});
