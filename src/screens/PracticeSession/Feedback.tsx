import { useTranslation } from 'react-i18next';
import type { ViewProps } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { getOptionText } from '@/domain/practice/questionBank';
import type { Answer } from '@/domain/practice/scores';
import { useAnnouncement } from '@/hooks/useAnnouncement';

interface FeedbackProps extends Pick<ViewProps, 'onLayout'> {
  answer: Answer;
}

/** Shows and announces the result of a choice, with the explanation. */
export function Feedback({ answer: { question, isCorrect }, onLayout }: FeedbackProps) {
  const { t } = useTranslation();
  const result = isCorrect
    ? t('practiceSession.correct')
    : t('practiceSession.incorrect', { option: getOptionText(question, question.correctIndex) });
  useAnnouncement(`${result} ${question.explanation}`);

  return (
    <Card accessible onLayout={onLayout}>
      <AppText variant="titleMedium">{result}</AppText>
      <AppText variant="bodyLarge" color="onSurfaceVariant">
        {question.explanation}
      </AppText>
    </Card>
  );
}
