import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useProfile} from '../../../api/profile';
import type {Schemas} from '../../../api/types';
import {ItemTile} from '../../../components/atoms/ItemTile';
import {ChipRow} from '../../../components/molecules/ChipRow';
import {ListGroup} from '../../../components/molecules/ListGroup';
import {ListRow} from '../../../components/molecules/ListRow';
import {BottomSheet} from '../../../components/organisms/BottomSheet';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {removePristineDrafts, setDraft} from '../../../store/editorDraftsSlice';
import {useAppDispatch} from '../../../store/hooks';
import {sizes} from '../../../theme/metrics';
import {createId} from '../../../utils/createId';
import {type Goal, GOALS} from '../../../utils/profileOptions';
import {formatItemKind, listTemplates} from '../model/itemTemplates';

export interface NewItemRequest {
  goal?: Goal;
  /** The calendar day that the item should fill. */
  releaseDate?: string;
}

export function NewItemSheet({
  goal: initialGoal,
  releaseDate,
  onClose,
}: NewItemRequest & {onClose: () => void}): ReactElement {
  const {t} = useTranslation(['editor', 'common']);
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const ownGoal = useProfile().data?.goal;
  const [goal, setGoal] = useState<Goal>(initialGoal ?? ownGoal ?? 'toefl');

  function createItem(document: Schemas['ItemDocument']) {
    const itemId = createId();
    dispatch(removePristineDrafts());
    dispatch(setDraft({itemId, draft: {document, baseVersion: null, isPristine: true}}));
    onClose();
    navigation.navigate('EditorItem', {itemId, releaseDate});
  }

  return (
    <BottomSheet isVisible title={t('actions.newItem')} onClose={onClose}>
      <ChipRow
        label={t('item.goal')}
        options={GOALS.map(value => ({value, label: t(`common:goal.${value}`)}))}
        value={goal}
        onChange={setGoal}
      />
      <ListGroup>
        {listTemplates(goal).map((template, index) => (
          <ListRow
            key={index}
            title={formatItemKind(template)}
            leading={<ItemTile item={template} size={sizes.chip} />}
            onPress={() => createItem(template)}
          />
        ))}
      </ListGroup>
    </BottomSheet>
  );
}
