import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Text} from '../../components/atoms/Text';

export function WordsScreen(): ReactElement {
  const {t} = useTranslation();
  return (
    <Text role="heading" variant="title">
      {t('tabs.Words')}
    </Text>
  );
}
