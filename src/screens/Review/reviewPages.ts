import type {Schemas} from '../../api/types';
import type {GridCell} from '../../components/organisms/question/QuestionGrid';
import {getSectionPages, type TestPage} from '../../utils/testPages';

export interface ReviewPage extends TestPage {
  section: Schemas['SectionView'];
  review: Schemas['QuestionReview'];
  response: Schemas['ResponseBody'] | undefined;
  status: GridCell['status'];
}

export function getReviewPages(
  item: Schemas['ItemDetail'],
  result: Schemas['AttemptResult'],
): ReviewPage[] {
  const reviews = new Map(result.reviews.map(review => [review.questionId, review]));
  const responses = new Map<string | null, Schemas['ResponseBody']>(
    result.responses.map(response => [response.id, response]),
  );
  return item.sections.flatMap((section, sectionIndex) =>
    getSectionPages(section, sectionIndex).flatMap(page => {
      const review = reviews.get(page.question.id);
      return review
        ? {
            ...page,
            section,
            review,
            response: responses.get(review.responseId),
            status: getStatus(review),
          }
        : [];
    }),
  );
}

export function hasMistake({review}: ReviewPage): boolean {
  return review.marks.includes(false);
}

function getStatus({marks, responseId}: Schemas['QuestionReview']): GridCell['status'] {
  if (marks.length === 0) {
    return responseId === null ? 'unanswered' : 'answered';
  }
  if (marks.every(Boolean)) {
    return 'correct';
  }
  return marks.some(Boolean) ? 'partlyCorrect' : 'wrong';
}
