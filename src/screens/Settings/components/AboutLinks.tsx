import FileText from 'lucide-react-native/icons/file-text';
import Scale from 'lucide-react-native/icons/scale';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {ListGroup} from '../../../components/molecules/ListGroup';
import {ListRow} from '../../../components/molecules/ListRow';
import {useAppNavigation} from '../../../hooks/useAppNavigation';

export function AboutLinks(): ReactElement {
  const {t} = useTranslation('account');
  const navigation = useAppNavigation();
  return (
    <ListGroup>
      <ListRow
        icon={ShieldCheck}
        title={t('legal.privacy.title')}
        onPress={() => navigation.navigate('Legal', {document: 'privacy'})}
      />
      <ListRow
        icon={FileText}
        title={t('legal.terms.title')}
        onPress={() => navigation.navigate('Legal', {document: 'terms'})}
      />
      <ListRow
        icon={Scale}
        title={t('licenses.title')}
        onPress={() => navigation.navigate('Licenses')}
      />
    </ListGroup>
  );
}
