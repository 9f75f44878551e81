import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AnswerRow } from '@/components/AnswerRow';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { PracticeDisclaimer } from '@/components/PracticeDisclaimer';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { StackHeader } from '@/components/StackHeader';
import { getAnswers, getMissedAnswers, getScore } from '@/domain/practice/scores';
import type { PracticeSession } from '@/domain/records/practiceSession';
import { useQuestions } from '@/hooks/useQuestions';

import { ScoreCard } from './ScoreCard';
import { TopicBreakdown } from './TopicBreakdown';

export function Summary({ session }: { session: PracticeSession }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const answers = getAnswers(session, useQuestions());
  const missedAnswers = getMissedAnswers(answers);

  return (
    <Screen
      header={<StackHeader title={t('practiceSession.summaryTitle')} />}
      footer={<Button label={t('common.done')} onPress={() => navigation.goBack()} />}
    >
      <ScoreCard session={session} score={getScore(answers)} />
      {missedAnswers.length === 0 && (
        <Notice tone="success" message={t('practiceSession.noneMissed')} />
      )}
      <SectionHeader title={t('practiceSession.byTopic')} />
      <TopicBreakdown answers={answers} />
      {missedAnswers.length > 0 && (
        <>
          <SectionHeader
            title={t('practiceSession.missed')}
            detail={t('questionBank.questionCount', { count: missedAnswers.length })}
          />
          <RowGroup>
            {missedAnswers.map(({ question, chosenIndex }) => (
              <AnswerRow key={question.id} question={question} wrongIndex={chosenIndex} />
            ))}
          </RowGroup>
        </>
      )}
      <PracticeDisclaimer />
    </Screen>
  );
}
