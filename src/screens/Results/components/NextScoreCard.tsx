import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Target from 'lucide-react-native/icons/target';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Schemas} from '../../../api/types';
import {Card} from '../../../components/atoms/Card';
import {Icon} from '../../../components/atoms/Icon';
import {ListRow} from '../../../components/molecules/ListRow';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {sizes} from '../../../theme/metrics';
import {formatScaledScore} from '../../../utils/formatResult';
import {EXAMS} from '../../../utils/exams';
import {countMissedMarks, findNearestScore} from '../nextScore';

/** Names the nearest higher score and opens the practice that would earn it. */
export function NextScoreCard({result}: {result: Schemas['AttemptResult']}): ReactElement | null {
  const {t} = useTranslation(['tests', 'common', 'taskTypes']);
  const navigation = useAppNavigation();
  const nextScore = findNearestScore(result);
  if (!nextScore?.weakestTaskType) {
    return null;
  }
  const {section, score, missingMarkCount, weakestTaskType} = nextScore;
  const {taskType} = weakestTaskType;
  const exam = EXAMS.find(other => other === result.goal);
  return (
    <Card
      variant="accent"
      padding="none"
      onPress={() =>
        navigation.navigate('Tabs', {screen: 'Practice', params: {exam, taskType}}, {pop: true})
      }
    >
      <ListRow
        leading={<Icon icon={Target} size={sizes.iconLarge} />}
        title={t(exam === 'ielts' ? 'results.nextBand' : 'results.nextScore', {
          count: missingMarkCount,
          section: t(`common:section.${section}`),
          score: formatScaledScore(score),
          maximum: score.maximum,
        })}
        subtitle={t('results.weakestTaskType', {
          count: countMissedMarks(weakestTaskType),
          taskType: t(`taskTypes:${taskType}`),
        })}
        trailing={<Icon icon={ChevronRight} color="textSecondary" />}
      />
    </Card>
  );
}
