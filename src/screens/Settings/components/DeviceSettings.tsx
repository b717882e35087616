import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {ListGroup} from '../../../components/molecules/ListGroup';
import {ListRow} from '../../../components/molecules/ListRow';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useUnsentWork} from '../../../hooks/useUnsentWork';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {type Appearance, selectAppearance, setAppearance} from '../../../store/preferencesSlice';
import {SelectRow} from './SelectRow';

const APPEARANCES: Appearance[] = ['system', 'light', 'dark'];

export function DeviceSettings(): ReactElement {
  const {t} = useTranslation('account');
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const appearance = useAppSelector(selectAppearance);
  const unsentCount = useUnsentWork().length;

  return (
    <ListGroup>
      <SelectRow
        icon={SunMoon}
        label={t('appearance.title')}
        options={APPEARANCES.map(value => ({value, label: t(`appearance.${value}`)}))}
        value={appearance}
        onChange={value => dispatch(setAppearance(value))}
      />
      <ListRow
        icon={HardDrive}
        title={t('settings.storage')}
        subtitle={t('settings.storageDetail')}
        onPress={() => navigation.navigate('Storage')}
      />
      {unsentCount > 0 && (
        <ListRow
          icon={CloudUpload}
          tone="warning"
          title={t('settings.unsentWork')}
          value={String(unsentCount)}
          onPress={() => navigation.navigate('UnsentWork')}
        />
      )}
    </ListGroup>
  );
}
