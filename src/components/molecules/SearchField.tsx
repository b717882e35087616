import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {IconButton} from '../atoms/IconButton';
import {TextField, type TextFieldProps} from './TextField';

const MAX_QUERY_LENGTH = 100;

type SearchFieldProps = TextFieldProps & {value: string; onChangeText: (text: string) => void};

export function SearchField(props: SearchFieldProps): ReactElement {
  const {t} = useTranslation();
  const clearButton = (
    <IconButton
      variant="ghost"
      icon={X}
      label={t('field.clearSearch')}
      onPress={() => props.onChangeText('')}
    />
  );
  return (
    <TextField
      role="searchbox"
      icon={Search}
      isLabelHidden
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={MAX_QUERY_LENGTH}
      trailing={props.value !== '' && clearButton}
      {...props}
    />
  );
}
