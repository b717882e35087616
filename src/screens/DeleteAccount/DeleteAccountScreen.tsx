import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Layers from 'lucide-react-native/icons/layers';
import Mic from 'lucide-react-native/icons/mic';
import Trash from 'lucide-react-native/icons/trash';
import User from 'lucide-react-native/icons/user';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../components/atoms/Button';
import {Card} from '../../components/atoms/Card';
import {Icon} from '../../components/atoms/Icon';
import {IconTile} from '../../components/atoms/IconTile';
import {Column, Row} from '../../components/atoms/Layout';
import {Text} from '../../components/atoms/Text';
import {StackScreen} from '../../components/templates/StackScreen';
import {CancellationCard} from './components/CancellationCard';
import {ConfirmationDialog} from './components/ConfirmationDialog';

const ERASED_DATA = [
  {key: 'profile', icon: User},
  {key: 'attempts', icon: ClipboardList},
  {key: 'recordings', icon: Mic},
  {key: 'progress', icon: Layers},
] as const;

export function DeleteAccountScreen(): ReactElement {
  const {t} = useTranslation('account');
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <StackScreen
      title={t('deletion.title')}
      footer={
        <Button
          variant="destructive"
          label={t('deletion.submit')}
          onPress={() => setIsConfirming(true)}
        />
      }
    >
      <Card gap="md">
        <IconTile icon={Trash} tone="error" />
        <Text role="heading" variant="heading">
          {t('deletion.heading')}
        </Text>
        <Text color="textSecondary">{t('deletion.message')}</Text>
        {ERASED_DATA.map(({key, icon}) => (
          <Row key={key} gap="md">
            <Icon icon={icon} color="textSecondary" />
            <Column flex={1}>
              <Text>{t(`deletion.data.${key}`)}</Text>
            </Column>
          </Row>
        ))}
      </Card>
      <CancellationCard />
      {isConfirming && <ConfirmationDialog onCancel={() => setIsConfirming(false)} />}
    </StackScreen>
  );
}
