import { useNavigation } from '@react-navigation/native';

import type { Question } from '@/domain/practice/questionBank';
import { createSession, finishSession, type PracticeMode } from '@/domain/practice/session';
import type { PracticeSession } from '@/domain/records/practiceSession';
import { useSaveRecords } from '@/hooks/useSaveRecords';
import { useServices } from '@/hooks/useServices';
import { useAppSelector } from '@/store/hooks';
import { selectUnfinishedSessions } from '@/store/practice/selectors';

export function usePracticeActions() {
  const navigation = useNavigation();
  const { clock, idGenerator } = useServices();
  const saveRecords = useSaveRecords();
  const unfinishedSessions = useAppSelector(selectUnfinishedSessions);

  function openSession({ id }: PracticeSession) {
    navigation.navigate('PracticeSession', { sessionId: id });
  }

  /** Also finishes the unfinished sessions, so that `startedAt` orders all answers. */
  function startSession(mode: PracticeMode, questions: Question[]) {
    const now = clock.getLocalNow();
    const session = createSession({ id: idGenerator.createId(), mode, questions, now });
    const finishedSessions = unfinishedSessions.map((previous) => finishSession(previous, now));
    void saveRecords({ upsert: { sessions: [...finishedSessions, session] } });
    openSession(session);
  }

  function finishSessionEarly(session: PracticeSession) {
    void saveRecords({ upsert: { sessions: [finishSession(session, clock.getLocalNow())] } });
    openSession(session);
  }

  return { openSession, startSession, finishSessionEarly };
}
