import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { ListRow } from '@/components/ListRow';
import { getSessionScore } from '@/domain/practice/scores';
import type { PracticeSession } from '@/domain/records/practiceSession';
import { useFormatter } from '@/hooks/useFormatter';
import { useQuestions } from '@/hooks/useQuestions';
import { LIMITED_FONT_SCALE } from '@/theme';

import { usePracticeActions } from './usePracticeActions';

export function HistoryRow({ session }: { session: PracticeSession }) {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatter();
  const { openSession } = usePracticeActions();
  const score = getSessionScore(session, useQuestions());
  const { mode, startedAt } = session;

  return (
    <ListRow
      title={t(`practice.modes.${mode}`)}
      subtitle={t('practice.historyDate', {
        date: formatDate(startedAt),
        time: formatTime(startedAt),
      })}
      trailing={
        <AppText
          variant="titleSmall"
          aria-label={t('practice.scoreLabel', score)}
          maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        >
          {t('practice.score', score)}
        </AppText>
      }
      hasChevron
      onPress={() => openSession(session)}
    />
  );
}
