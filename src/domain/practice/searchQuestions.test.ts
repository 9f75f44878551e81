import { searchQuestions } from './searchQuestions';

const question = {
  prompt: 'Who founded Québec City?',
  options: ['Frontenac', 'Champlain', 'Laval', 'Radisson'],
  correctIndex: 1,
  explanation: 'He built a fort.',
};

test.each([
  ['an empty query', ' '],
  ['the prompt, whatever the case and accents', 'QUEBEC'],
  ['the correct option', 'champlain'],
  ['the explanation', 'fort'],
  ['words in any order', 'city  founded'],
])('matches %s', (_description, query) => {
  expect(searchQuestions([question], query)).toEqual([question]);
});

test.each([
  ['a wrong option', 'frontenac'],
  ['only some of the words', 'quebec toronto'],
])('does not match %s', (_description, query) => {
  expect(searchQuestions([question], query)).toEqual([]);
});
