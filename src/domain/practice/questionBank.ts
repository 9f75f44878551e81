import englishQuestions from './questions.en.json';
import frenchQuestions from './questions.fr.json';

/** The chapters of the study guide, in its order. */
export const TOPICS = [
  'OATH',
  'RIGHTS',
  'PEOPLE',
  'HISTORY',
  'MODERN',
  'GOVERNMENT',
  'ELECTIONS',
  'JUSTICE',
  'SYMBOLS',
  'ECONOMY',
  'REGIONS',
] as const;

export type Topic = (typeof TOPICS)[number];

export interface Question {
  id: number;
  topic: Topic;
  prompt: string;
  options: string[];
  correctIndex: number;
  explanation: string;
}

/** Returns the bank in order of id. The bank's tests check the shape that the cast asserts. */
export function getQuestions(language: string): Question[] {
  return (language === 'fr' ? frenchQuestions : englishQuestions) as Question[];
}

export function getQuestion(questions: Question[], id: number): Question {
  const question = questions[id - 1];
  if (!question) throw new RangeError(`No question has id ${id}.`);
  return question;
}

export function getOptionText(question: Question, optionIndex: number): string {
  const text = question.options[optionIndex];
  if (text === undefined) {
    throw new RangeError(`Question ${question.id} has no option at index ${optionIndex}.`);
  }
  return text;
}
