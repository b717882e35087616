import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';

import {useAddCards} from '../../../api/editorLexicon';
import type {Schemas} from '../../../api/types';
import {Button} from '../../../components/atoms/Button';
import {Card} from '../../../components/atoms/Card';
import {Row} from '../../../components/atoms/Layout';
import {Text} from '../../../components/atoms/Text';
import {Notice} from '../../../components/molecules/Notice';
import {BottomSheet} from '../../../components/organisms/BottomSheet';
import {getErrorMessage} from '../../../i18n/errorMessages';
import {createStyles} from '../../../theme/createStyles';
import {LANGUAGES} from '../../../utils/profileOptions';

interface DeckImportSheetProps {
  deck: Schemas['ImportedDeck'];
  onAdded: (entries: Schemas['LexiconEntryView'][]) => void;
  onClose: () => void;
}

/** Shows how a table was read before anything is stored. */
export function DeckImportSheet({deck, onAdded, onClose}: DeckImportSheetProps): ReactElement {
  const {t} = useTranslation('editor', {keyPrefix: 'words'});
  const styles = useStyles();
  const {mutate, isPending, error} = useAddCards();

  function addCards() {
    mutate(deck, {
      onSuccess: ({entries}) => {
        onAdded(entries);
        onClose();
      },
    });
  }

  return (
    <BottomSheet
      isVisible
      isScrollable={false}
      title={t('checkImport')}
      onClose={onClose}
      footer={
        <Button
          label={t('addImported', {count: deck.cards.length})}
          isLoading={isPending}
          onPress={addCards}
        />
      }
    >
      <Text variant="caption" color="textSecondary">
        {t('importNote')}
      </Text>
      <FlatList
        data={deck.cards}
        contentContainerStyle={styles.list}
        renderItem={({item}) => <CardSummary card={item} />}
      />
      {error && <Notice tone="error" message={getErrorMessage(error)} />}
    </BottomSheet>
  );
}

function CardSummary({card}: {card: Schemas['ImportedCard']}) {
  const styles = useStyles();
  return (
    <Card padding="md" gap="xxs">
      <Text variant="label">{card.word}</Text>
      <Text>{card.definition}</Text>
      {card.examples.map(example => (
        <Text key={example} variant="caption" color="textSecondary">
          {example}
        </Text>
      ))}
      <Row wrap style={styles.translations}>
        {LANGUAGES.map(language => card.translations[language])
          .filter(Boolean)
          .map((text, index) => (
            <Text key={index} variant="caption" font="system" tone="vocabulary">
              {text}
            </Text>
          ))}
      </Row>
    </Card>
  );
}

const useStyles = createStyles(({spacing}) => ({
  list: {gap: spacing.sm},
  translations: {columnGap: spacing.md},
}));
