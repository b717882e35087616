import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Text} from '../../components/atoms/Text';

export function PracticeScreen(): ReactElement {
  const {t} = useTranslation();
  return (
    <Text role="heading" variant="title">
      {t('tabs.Practice')}
    </Text>
  );
}
