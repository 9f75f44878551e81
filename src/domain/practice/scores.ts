import type { PracticeSession } from '../records/practiceSession';
import { getQuestion, TOPICS, type Question, type Topic } from './questionBank';

export interface Answer {
  question: Question;
  chosenIndex: number;
  isCorrect: boolean;
}

/** A type alias, because i18next does not accept an interface as interpolation values. */
export type Score = {
  correct: number;
  answered: number;
};

/** Returns the answers given so far, in the order of asking. */
export function getAnswers(session: PracticeSession, questions: Question[]): Answer[] {
  return session.questionIds.flatMap((id, index) => {
    const chosenIndex = session.chosenIndexes[index];
    if (chosenIndex === undefined) return [];
    const question = getQuestion(questions, id);
    return { question, chosenIndex, isCorrect: chosenIndex === question.correctIndex };
  });
}

/** Returns the latest answer to each question ever answered. `sessions` are oldest first. */
export function getLatestAnswers(sessions: PracticeSession[], questions: Question[]): Answer[] {
  const answers = sessions.flatMap((session) => getAnswers(session, questions));
  return [...new Map(answers.map((answer) => [answer.question.id, answer])).values()];
}

export function getMissedAnswers(answers: Answer[]): Answer[] {
  return answers.filter(({ isCorrect }) => !isCorrect);
}

export function getScore(answers: Answer[]): Score {
  return { correct: answers.filter(({ isCorrect }) => isCorrect).length, answered: answers.length };
}

export function getSessionScore(session: PracticeSession, questions: Question[]): Score {
  return getScore(getAnswers(session, questions));
}

/** Returns a whole number from 0 to 100. */
export function getPercentCorrect({ correct, answered }: Score): number {
  return answered === 0 ? 0 : Math.round((100 * correct) / answered);
}

/** Returns the topics that have an answer, lowest percentage first. */
export function getTopicScores(answers: Answer[]): { topic: Topic; score: Score }[] {
  return TOPICS.map((topic) => ({
    topic,
    score: getScore(answers.filter(({ question }) => question.topic === topic)),
  }))
    .filter(({ score }) => score.answered > 0)
    .sort((first, second) => getPercentCorrect(first.score) - getPercentCorrect(second.score));
}
