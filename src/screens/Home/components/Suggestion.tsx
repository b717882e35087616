import Play from 'lucide-react-native/icons/play';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Schemas} from '../../../api/types';
import {Button} from '../../../components/atoms/Button';
import {Column} from '../../../components/atoms/Layout';
import {Text} from '../../../components/atoms/Text';
import {useOpenItem} from '../../../hooks/useOpenItem';
import {useOpenPractice} from '../../../hooks/useOpenPractice';
import {useWindowClass} from '../../../hooks/useWindowClass';
import {joinDetails} from '../../../utils/joinDetails';
import type {Goal} from '../../../utils/profileOptions';
import {formatTaskDetails} from '../taskDetails';

type SuggestionProps = {goal: Goal; task: Schemas['PlanTask'] | null};

export function Suggestion({goal, task}: SuggestionProps): ReactElement {
  const {t} = useTranslation('progress');
  const openItem = useOpenItem();
  const openPractice = useOpenPractice(goal);
  const {isNarrow} = useWindowClass();
  const item = task?.item;
  if (!item) {
    return <Button label={t('suggestion.none')} onPress={openPractice} />;
  }
  return (
    <Column gap="sm">
      <Button
        icon={isNarrow ? undefined : Play}
        label={item.title}
        aria-label={t('suggestion.next', {title: item.title})}
        onPress={() => openItem({...item, isLocked: false})}
      />
      <Text variant="caption" color="textSecondary" align="center">
        {joinDetails(t('suggestion.caption'), formatTaskDetails(task))}
      </Text>
    </Column>
  );
}
