import Search from 'lucide-react-native/icons/search';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useWordSuggestions} from '../../../api/dictionary';
import {Icon} from '../../../components/atoms/Icon';
import {ListGroup} from '../../../components/molecules/ListGroup';
import {ListRow} from '../../../components/molecules/ListRow';
import {useDebouncedValue} from '../../../hooks/useDebouncedValue';

const DEBOUNCE_DELAY_MS = 150;

type SuggestionsProps = {prefix: string; onSelect: (word: string) => void};

/** The last row looks up the text as typed, so a failed request needs no state of its own. */
export function Suggestions({prefix, onSelect}: SuggestionsProps): ReactElement {
  const {t} = useTranslation('words');
  const {data} = useWordSuggestions(useDebouncedValue(prefix, DEBOUNCE_DELAY_MS));
  return (
    <ListGroup>
      {data?.suggestions.map(({word, definition}) => (
        <ListRow
          key={word}
          title={word}
          subtitle={definition}
          subtitleLineCount={1}
          onPress={() => onSelect(word)}
        />
      ))}
      <ListRow
        title={t('dictionary.searchFor', {word: prefix})}
        leading={<Icon icon={Search} color="textSecondary" />}
        onPress={() => onSelect(prefix)}
      />
    </ListGroup>
  );
}
