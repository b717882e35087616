import {createAttemptResult} from '../../../test/factories/attempts';
import {
  createItem,
  createPart,
  createQuestion,
  createSection,
} from '../../../test/factories/content';
import {createQuestionReview} from '../../../test/factories/questions';
import {getReviewPages, hasMistake} from './reviewPages';

function getPage(marks: boolean[]) {
  const question = createQuestion();
  const item = createItem({
    sections: [createSection({parts: [createPart({questions: [question]})]})],
  });
  const result = createAttemptResult({reviews: [createQuestionReview(question, {marks})]});
  return getReviewPages(item, result)[0];
}

test.each([
  [[true, true], 'correct'],
  [[true, false], 'partlyCorrect'],
  [[false, false], 'wrong'],
])('marks=%j give the status %s', (marks, expected) => {
  expect(getPage(marks).status).toBe(expected);
});

test('a partly correct page has a mistake', () => {
  expect(hasMistake(getPage([true, false]))).toBe(true);
});
