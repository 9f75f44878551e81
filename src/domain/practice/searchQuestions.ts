import { normalizeForSearch } from '../text';
import { getOptionText, type Question } from './questionBank';

/** Returns the questions whose prompt, correct option and explanation hold each word of `query`. */
export function searchQuestions(questions: Question[], query: string): Question[] {
  const words = normalizeForSearch(query).split(/\s+/);
  return questions.filter((question) => {
    const correctOption = getOptionText(question, question.correctIndex);
    const text = normalizeForSearch(`${question.prompt} ${correctOption} ${question.explanation}`);
    return words.every((word) => text.includes(word));
  });
}
