import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { StateMessage } from '@/components/StateMessage';
import { addAnswer } from '@/domain/practice/session';
import { useSaveRecords } from '@/hooks/useSaveRecords';
import { useServices } from '@/hooks/useServices';
import type { RootScreenProps } from '@/navigation/types';
import { useAppSelector } from '@/store/hooks';
import { selectRecordById } from '@/store/records/selectors';

import { QuestionView } from './QuestionView';
import { Summary } from './Summary';

export function PracticeSessionScreen({ route }: RootScreenProps<'PracticeSession'>) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const saveRecords = useSaveRecords();
  const session = useAppSelector((state) =>
    selectRecordById(state, 'sessions', route.params.sessionId),
  );
  // An answered question stays on screen until the user leaves its explanation.
  const [isShowingFeedback, setIsShowingFeedback] = useState(false);

  if (!session) {
    return (
      <Screen header={<StackHeader title={t('practice.title')} />}>
        <StateMessage
          icon="school-outline"
          title={t('practiceSession.notFoundTitle')}
          message={t('practiceSession.notFoundMessage')}
        />
      </Screen>
    );
  }

  const answerCount = session.chosenIndexes.length;
  const questionId = session.questionIds[isShowingFeedback ? answerCount - 1 : answerCount];
  if (questionId === undefined || (session.finishedAt !== null && !isShowingFeedback)) {
    return <Summary session={session} />;
  }

  return (
    <QuestionView
      session={session}
      questionId={questionId}
      onChoose={(optionIndex) => {
        setIsShowingFeedback(true);
        void saveRecords({
          upsert: { sessions: [addAnswer(session, optionIndex, clock.getLocalNow())] },
        });
      }}
      onNext={() => setIsShowingFeedback(false)}
    />
  );
}
