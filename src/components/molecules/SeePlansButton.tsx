import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useAppNavigation} from '../../hooks/useAppNavigation';
import {Button} from '../atoms/Button';

export function SeePlansButton(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return <Button label={t('actions.seePlans')} onPress={() => navigation.navigate('Plans', {})} />;
}
