import Trash from 'lucide-react-native/icons/trash';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {selectCardProgress} from '../../../store/cardProgressSlice';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {removeWord, selectSavedWord} from '../../../store/savedWordsSlice';
import type {WordCard} from '../../../utils/wordCards';
import {Badge} from '../../atoms/Badge';
import {Button} from '../../atoms/Button';
import {Card} from '../../atoms/Card';
import {ListRow} from '../../molecules/ListRow';
import {BottomSheet} from '../BottomSheet';
import {CardDetails} from './CardDetails';
import {CardLinks} from './CardLinks';
import {SavedSenseSheet} from './SavedSenseSheet';
import {useCurrentCard} from './useCurrentCard';
import {WordHeader} from './WordHeader';

/** A word with its box. Pressing it opens the whole card. */
export function CardRow({
  card: listedCard,
  isDue,
}: {
  card: WordCard;
  isDue?: boolean;
}): ReactElement {
  const {t} = useTranslation('words');
  const card = useCurrentCard(listedCard);
  const box = useAppSelector(state => selectCardProgress(state)[card.id]?.box);
  const [sheet, setSheet] = useState<'card' | 'senses' | null>(null);

  return (
    <Card padding="none" style={styles.card}>
      <ListRow
        title={card.entry.word}
        subtitle={card.entry.definition || card.sentence}
        trailing={
          box ? (
            <Badge
              label={isDue ? t('box.due') : t('box.name', {box})}
              tone={isDue ? 'accent' : 'neutral'}
            />
          ) : undefined
        }
        onPress={() => setSheet('card')}
      />
      {sheet === 'card' && (
        <CardSheet
          card={card}
          onChooseSense={() => setSheet('senses')}
          onClose={() => setSheet(null)}
        />
      )}
      {sheet === 'senses' && <SavedSenseSheet cardId={card.id} onClose={() => setSheet('card')} />}
    </Card>
  );
}

type CardSheetProps = {card: WordCard; onChooseSense: () => void; onClose: () => void};

function CardSheet({card, onChooseSense, onClose}: CardSheetProps) {
  const {t} = useTranslation('words');
  const dispatch = useAppDispatch();
  const savedWord = useAppSelector(state => selectSavedWord(state, card.id));

  const removeButton = savedWord && (
    <Button
      variant="secondary"
      icon={Trash}
      label={t('savedWords.remove')}
      onPress={() => {
        onClose();
        dispatch(removeWord({cardId: card.id}));
      }}
    />
  );

  return (
    <BottomSheet
      isVisible
      title={card.entry.word}
      header={<WordHeader entry={card.entry} />}
      footer={removeButton}
      onClose={onClose}
    >
      <CardDetails entry={card.entry} sentence={card.sentence} />
      <CardLinks card={card} onChooseSense={onChooseSense} onNavigate={onClose} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({card: {overflow: 'hidden'}});
