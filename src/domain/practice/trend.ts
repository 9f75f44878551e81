import type { PracticeSession } from '../records/practiceSession';
import type { Question } from './questionBank';
import { getPercentCorrect, getSessionScore } from './scores';
import { isComplete } from './session';

const MAX_TREND_LENGTH = 6;

export interface Trend {
  /** The percentage correct of each recent session, oldest first. */
  percents: number[];
  /** The latest percentage minus the one before it. */
  change: number;
}

/**
 * `sessions` are oldest first. Incomplete and MISSED sessions are excluded, because their scores
 * are not comparable with the others. Returns null if fewer than two sessions remain.
 */
export function getTrend(sessions: PracticeSession[], questions: Question[]): Trend | null {
  const percents = sessions
    .filter((session) => session.mode !== 'MISSED' && isComplete(session))
    .slice(-MAX_TREND_LENGTH)
    .map((session) => getPercentCorrect(getSessionScore(session, questions)));
  const [previous, latest] = percents.slice(-2);
  if (previous === undefined || latest === undefined) return null;
  return { percents, change: latest - previous };
}
