import Trash from 'lucide-react-native/icons/trash';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {selectCardProgress} from '../../../store/cardProgressSlice';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {removeWord, selectIsWordSaved} from '../../../store/savedWordsSlice';
import type {WordCard} from '../../../utils/wordCards';
import {Badge} from '../../atoms/Badge';
import {Button} from '../../atoms/Button';
import {Card} from '../../atoms/Card';
import {ListRow} from '../../molecules/ListRow';
import {BottomSheet} from '../BottomSheet';
import {CardDetails} from './CardDetails';
import {CardLinks} from './CardLinks';
import {WordHeader} from './WordHeader';

/** A word with its box. Pressing it opens the whole card, where a saved word can be removed. */
export function CardRow({card, isDue}: {card: WordCard; isDue?: boolean}): ReactElement {
  const {t} = useTranslation('words');
  const dispatch = useAppDispatch();
  const box = useAppSelector(state => selectCardProgress(state)[card.id]?.box);
  const isSaved = useAppSelector(state => selectIsWordSaved(state, card.id));
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const closeSheet = () => setIsSheetVisible(false);
  const {entry, sentence} = card;
  const removeButton = (
    <Button
      variant="secondary"
      icon={Trash}
      label={t('savedWords.remove')}
      onPress={() => {
        closeSheet();
        dispatch(removeWord({cardId: card.id}));
      }}
    />
  );
  return (
    <Card padding="none" style={{overflow: 'hidden'}}>
      <ListRow
        title={entry.word}
        subtitle={entry.definition || sentence}
        trailing={
          box ? (
            <Badge
              label={isDue ? t('box.due') : t('box.name', {box})}
              tone={isDue ? 'accent' : 'neutral'}
            />
          ) : undefined
        }
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        isVisible={isSheetVisible}
        title={entry.word}
        header={<WordHeader entry={entry} />}
        footer={isSaved && removeButton}
        onClose={closeSheet}
      >
        <CardDetails entry={entry} sentence={sentence} />
        <CardLinks card={card} onNavigate={closeSheet} />
      </BottomSheet>
    </Card>
  );
}
