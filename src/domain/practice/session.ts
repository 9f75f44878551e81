import type { DateTime } from '../dates';
import type { PracticeSession } from '../records/practiceSession';
import type { Question } from './questionBank';
import { shuffleItems } from './shuffle';

export type PracticeMode = PracticeSession['mode'];

const RANDOM_QUESTION_COUNT = 20;

interface SessionOptions {
  /** A random id. It seeds the order of the questions and of their options. */
  id: string;
  mode: PracticeMode;
  /** The questions to draw from. */
  questions: Question[];
  now: DateTime;
}

export function createSession({ id, mode, questions, now }: SessionOptions): PracticeSession {
  const shuffledIds = shuffleItems(questions, id).map((question) => question.id);
  return {
    id,
    mode,
    questionIds: mode === 'RANDOM20' ? shuffledIds.slice(0, RANDOM_QUESTION_COUNT) : shuffledIds,
    chosenIndexes: [],
    startedAt: now,
    finishedAt: null,
  };
}

/** Returns indexes into `question.options` in display order, which is stable for `sessionId`. */
export function getOptionOrder(sessionId: string, question: Question): number[] {
  return shuffleItems([...question.options.keys()], `${sessionId}:${question.id}`);
}

/** True if every question has an answer. A session ended early is finished but incomplete. */
export function isComplete({ chosenIndexes, questionIds }: PracticeSession): boolean {
  return chosenIndexes.length >= questionIds.length;
}

export function finishSession(session: PracticeSession, now: DateTime): PracticeSession {
  return { ...session, finishedAt: now };
}

/** Answers the first unanswered question. The last answer finishes the session. */
export function addAnswer(
  session: PracticeSession,
  chosenIndex: number,
  now: DateTime,
): PracticeSession {
  const updatedSession = { ...session, chosenIndexes: [...session.chosenIndexes, chosenIndex] };
  return isComplete(updatedSession) ? finishSession(updatedSession, now) : updatedSession;
}
