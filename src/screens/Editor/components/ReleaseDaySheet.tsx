import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Chip} from '../../../components/atoms/Chip';
import {Column, Row} from '../../../components/atoms/Layout';
import {Text} from '../../../components/atoms/Text';
import {Notice} from '../../../components/molecules/Notice';
import {BottomSheet} from '../../../components/organisms/BottomSheet';
import {formatWeekdayDate} from '../../../utils/formatDate';
import type {Goal} from '../../../utils/profileOptions';
import type {ReleaseDay} from '../model/releaseDays';
import {EditorItemRow} from './EditorItemRow';
import type {NewItemRequest} from './NewItemSheet';

interface ReleaseDaySheetProps {
  day: ReleaseDay;
  onAddItem: (request: NewItemRequest) => void;
  onClose: () => void;
}

export function ReleaseDaySheet({day, onAddItem, onClose}: ReleaseDaySheetProps): ReactElement {
  const {t} = useTranslation(['editor', 'common']);

  function renderGoal(goal: Goal) {
    const label = t(`common:goal.${goal}`);
    const addItem = () => {
      onClose();
      onAddItem({goal, releaseDate: day.date.toISOString()});
    };
    return (
      <Chip
        key={goal}
        icon={Plus}
        label={label}
        aria-label={t('calendar.addFor', {goal: label})}
        onPress={addItem}
      />
    );
  }

  return (
    <BottomSheet isVisible title={formatWeekdayDate(day.date)} onClose={onClose}>
      {day.missingGoals.length === 0 ? (
        <Notice tone="success" message={t('calendar.covered')} />
      ) : (
        <Column>
          <Text variant="labelSmall" color="textSecondary">
            {t('calendar.missing')}
          </Text>
          <Row wrap gap="xs">
            {day.missingGoals.map(renderGoal)}
          </Row>
        </Column>
      )}
      {day.items.length > 0 && (
        <Text variant="labelSmall" color="textSecondary">
          {t('calendar.releases')}
        </Text>
      )}
      {day.items.map(item => (
        <EditorItemRow key={item.id} item={item} onOpen={onClose} />
      ))}
    </BottomSheet>
  );
}
