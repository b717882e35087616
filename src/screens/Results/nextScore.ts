import type {Schemas} from '../../api/types';

type Accuracy = Schemas['TaskTypeAccuracy'];

interface NextScore {
  section: Schemas['SectionResult']['section'];
  score: Pick<Schemas['ScaledScore'], 'value' | 'maximum'>;
  missingMarkCount: number;
  /** The task type of that section on which the most marks were lost. */
  weakestTaskType: Accuracy | undefined;
}

export function countMissedMarks({markCount, correctCount}: Accuracy): number {
  return markCount - correctCount;
}

/** Returns the higher section score that the fewest additional marks would have reached. */
export function findNearestScore({
  sectionScores,
  taskTypes,
}: Pick<Schemas['AttemptResult'], 'sectionScores' | 'taskTypes'>): NextScore | undefined {
  const weakestFirst = [...taskTypes].sort(
    (first, second) => countMissedMarks(second) - countMissedMarks(first),
  );
  return sectionScores
    .flatMap(({section, score, nextScore, marksToNextScore}) =>
      score === null || nextScore === null || marksToNextScore === null
        ? []
        : {
            section,
            score: {value: nextScore, maximum: score.maximum},
            missingMarkCount: marksToNextScore,
            weakestTaskType: weakestFirst.find(accuracy => accuracy.section === section),
          },
    )
    .sort((first, second) => first.missingMarkCount - second.missingMarkCount)[0];
}
