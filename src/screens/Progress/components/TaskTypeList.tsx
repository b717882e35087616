import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {Schemas} from '../../../api/types';
import {Icon} from '../../../components/atoms/Icon';
import {Row} from '../../../components/atoms/Layout';
import {SectionTile} from '../../../components/atoms/SectionTile';
import {Text} from '../../../components/atoms/Text';
import {ListGroup} from '../../../components/molecules/ListGroup';
import {ListRow} from '../../../components/molecules/ListRow';
import {SectionHeading} from '../../../components/molecules/SectionHeading';
import {useOpenPractice} from '../../../hooks/useOpenPractice';
import {useWindowClass} from '../../../hooks/useWindowClass';
import {formatPercentage} from '../../../utils/formatScore';
import {joinDetails} from '../../../utils/joinDetails';
import type {Goal} from '../../../utils/profileOptions';

const COLLAPSED_ROW_COUNT = 3;

type TaskTypeListProps = {goal: Goal; taskTypes: Schemas['TaskTypeAccuracy'][]};

export function TaskTypeList({goal, taskTypes}: TaskTypeListProps): ReactElement | null {
  const {t} = useTranslation(['progress', 'common', 'taskTypes']);
  const openPractice = useOpenPractice(goal);
  const {isNarrow} = useWindowClass();
  const [isExpanded, setIsExpanded] = useState(false);
  if (taskTypes.length === 0) {
    return null;
  }
  const rows = isExpanded ? taskTypes : taskTypes.slice(0, COLLAPSED_ROW_COUNT);
  const expandAction = {label: t('common:actions.seeAll'), onPress: () => setIsExpanded(true)};
  return (
    <>
      <SectionHeading
        title={t('taskTypes.title')}
        action={rows.length < taskTypes.length ? expandAction : undefined}
      />
      <ListGroup>
        {rows.map(({section, taskType, correctCount, markCount}) => (
          <ListRow
            key={`${section} ${taskType}`}
            leading={<SectionTile section={section} />}
            title={t(`taskTypes:${taskType}`)}
            subtitle={joinDetails(
              t(`common:section.${section}`),
              t('taskTypes.result', {correctCount, markCount}),
            )}
            trailing={
              <Row gap="xs">
                {/* On a narrow screen a long name needs this width, and the subtitle has the figures. */}
                {!isNarrow && (
                  <Text variant="label">{formatPercentage(correctCount / markCount)}</Text>
                )}
                <Icon icon={ChevronRight} color="textSecondary" />
              </Row>
            }
            onPress={() => openPractice({section, taskType})}
          />
        ))}
      </ListGroup>
    </>
  );
}
