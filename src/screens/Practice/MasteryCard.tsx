import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { ProgressBar } from '@/components/ProgressBar';
import { getScore, type Answer } from '@/domain/practice/scores';
import { useQuestions } from '@/hooks/useQuestions';

/** Shows how much of the bank was last answered correctly, or an introduction before any answer. */
export function MasteryCard({ latestAnswers }: { latestAnswers: Answer[] }) {
  const { t } = useTranslation();
  const total = useQuestions().length;
  const { correct, answered } = getScore(latestAnswers);

  if (answered === 0) {
    return (
      <Card accessible>
        <AppText variant="titleLarge">{t('practice.introTitle')}</AppText>
        <AppText color="onSurfaceVariant">{t('practice.introMessage')}</AppText>
      </Card>
    );
  }
  return (
    <Card accessible>
      <AppText variant="titleLarge">
        {t('practice.masteryTitle', { count: correct, total })}
      </AppText>
      <ProgressBar progress={correct / total} />
      <AppText variant="bodySmall" color="onSurfaceVariant">
        {t('practice.masteryMessage')}
      </AppText>
    </Card>
  );
}
