import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { getQuestion } from '@/domain/practice/questionBank';
import { getAnswers, getScore } from '@/domain/practice/scores';
import { getOptionOrder } from '@/domain/practice/session';
import type { PracticeSession } from '@/domain/records/practiceSession';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useQuestions } from '@/hooks/useQuestions';

import { QuestionBody } from './QuestionBody';
import { QuestionHeader } from './QuestionHeader';

interface QuestionViewProps {
  session: PracticeSession;
  questionId: number;
  onChoose: (optionIndex: number) => void;
  onNext: () => void;
}

export function QuestionView({ session, questionId, onChoose, onNext }: QuestionViewProps) {
  const { t } = useTranslation();
  const questions = useQuestions();
  const question = getQuestion(questions, questionId);
  const questionIndex = session.questionIds.indexOf(questionId);
  const total = session.questionIds.length;
  const answers = getAnswers(session, questions);
  const answer = answers[questionIndex];
  const title = t('practiceSession.position', { position: questionIndex + 1, total });
  const isLastQuestion = questionIndex === total - 1;
  useAnnouncement(`${title}. ${question.prompt}`);

  return (
    <Screen
      isScrollable={false}
      header={<QuestionHeader title={title} score={getScore(answers)} questionCount={total} />}
      footer={
        <Button
          label={isLastQuestion ? t('practiceSession.showScore') : t('practiceSession.next')}
          isDisabled={answer === undefined}
          onPress={onNext}
        />
      }
    >
      <QuestionBody
        // Each question starts at the top of its own scroll view.
        key={questionId}
        question={question}
        optionOrder={getOptionOrder(session.id, question)}
        answer={answer}
        onChoose={onChoose}
      />
    </Screen>
  );
}
