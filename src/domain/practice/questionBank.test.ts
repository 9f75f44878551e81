import { normalizeForSearch } from '../text';
import { getQuestions, TOPICS } from './questionBank';

/** The expected score of always choosing the option at `rank` by length, with ties at random. */
function getLengthGuessScore(questions, rank) {
  let score = 0;
  for (const { options, correctIndex } of questions) {
    const lengths = options.map((option) => option.length).sort((first, second) => second - first);
    if (options[correctIndex].length !== lengths[rank]) continue;
    score += 1 / lengths.filter((length) => length === lengths[rank]).length;
  }
  return score;
}

describe.each(['en', 'fr'])('the %s bank', (language) => {
  const questions = getQuestions(language);
  const findIds = (predicate) => questions.filter(predicate).map(({ id }) => id);

  test('has the ids 1 to 100 in order', () => {
    expect(questions.map(({ id }) => id)).toEqual(
      Array.from({ length: 100 }, (_, index) => index + 1),
    );
  });

  test('has exactly the fields of a question, with no empty text', () => {
    const text = expect.stringMatching(/^\S.*\S$/);
    for (const question of questions) {
      expect(question).toEqual({
        id: expect.any(Number),
        topic: text,
        prompt: text,
        options: [text, text, text, text],
        correctIndex: expect.any(Number),
        explanation: text,
      });
    }
  });

  test('has four distinct options in each question', () => {
    expect(findIds(({ options }) => new Set(options.map(normalizeForSearch)).size !== 4)).toEqual(
      [],
    );
  });

  test('has no duplicate prompts', () => {
    expect(new Set(questions.map(({ prompt }) => normalizeForSearch(prompt))).size).toBe(100);
  });

  test('covers every topic and no other', () => {
    expect([...new Set(questions.map(({ topic }) => topic))]).toEqual(TOPICS);
  });

  test('is mostly about history, government, elections and rights', () => {
    const mainTopics = ['HISTORY', 'GOVERNMENT', 'ELECTIONS', 'RIGHTS'];
    expect(findIds(({ topic }) => mainTopics.includes(topic)).length).toBeGreaterThanOrEqual(60);
  });

  test.each([0, 1, 2, 3])('has a quarter of its answers at index %i', (index) => {
    expect(findIds(({ correctIndex }) => correctIndex === index)).toHaveLength(25);
  });

  test.each([0, 1, 2, 3])('scores near chance for a guess of length rank %i', (rank) => {
    const score = getLengthGuessScore(questions, rank);
    expect(Math.abs(score - 25)).toBeLessThanOrEqual(7);
  });

  test('has no answer that stands out by its length', () => {
    const outlierIds = findIds(({ options, correctIndex }) => {
      const { length } = options[correctIndex];
      const otherLengths = options
        .filter((_, index) => index !== correctIndex)
        .map((text) => text.length);
      return length > Math.max(...otherLengths) + 8 || length < Math.min(...otherLengths) - 8;
    });
    expect(outlierIds).toEqual([]);
  });

  test('avoids subjects that change over time', () => {
    const staleSubjects = /Elizabeth|Charles III|NAFTA|ALENA|G8|Commonwealth|banknote|population/;
    expect(findIds((question) => staleSubjects.test(JSON.stringify(question)))).toEqual([]);
  });
});

describe('the French translation', () => {
  const englishQuestions = getQuestions('en');
  const frenchQuestions = getQuestions('fr');

  test('has the topic and correctIndex of each English question', () => {
    const getSharedFields = ({ id, topic, correctIndex }) => ({ id, topic, correctIndex });
    expect(frenchQuestions.map(getSharedFields)).toEqual(englishQuestions.map(getSharedFields));
  });

  test('has the same numbers in each option', () => {
    const getNumbers = ({ options }) => options.map((option) => option.match(/\d+/g));
    expect(frenchQuestions.map(getNumbers)).toEqual(englishQuestions.map(getNumbers));
  });

  test('leaves no prompt or explanation in English', () => {
    const getTexts = ({ prompt, explanation }) => [prompt, explanation];
    const englishTexts = englishQuestions.flatMap(getTexts);
    expect(frenchQuestions.flatMap(getTexts).filter((text) => englishTexts.includes(text))).toEqual(
      [],
    );
  });

  test.each([
    ['a straight or English quotation mark', /['"“”]/],
    ['a colon or guillemet without its no-break space', /[^\u00a0][:»]|«[^\u00a0]/],
    ['a space before ?, ! or ;', /\s[?!;]/],
  ])('has no text with %s', (_description, pattern) => {
    const texts = frenchQuestions.flatMap(({ prompt, options, explanation }) => [
      prompt,
      ...options,
      explanation,
    ]);
    expect(texts.filter((text) => pattern.test(text))).toEqual([]);
  });
});
