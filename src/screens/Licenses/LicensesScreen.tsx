import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import licenses from '../../assets/licenses.json';
import {Card} from '../../components/atoms/Card';
import {Text} from '../../components/atoms/Text';
import {ListRow} from '../../components/molecules/ListRow';
import {BottomSheet} from '../../components/organisms/BottomSheet';
import {ScreenList} from '../../components/templates/ScreenList';
import {StackScreen} from '../../components/templates/StackScreen';

export function LicensesScreen(): ReactElement {
  const {t} = useTranslation('account');
  return (
    <StackScreen title={t('licenses.title')} body="fixed">
      <ScreenList
        data={licenses}
        keyExtractor={({name}) => name}
        ListHeaderComponent={<Text color="textSecondary">{t('licenses.message')}</Text>}
        renderItem={({item}) => <LicenseRow {...item} />}
      />
    </StackScreen>
  );
}

function LicenseRow({name, license, text}: (typeof licenses)[number]) {
  const [isTextVisible, setIsTextVisible] = useState(false);
  return (
    <Card padding="none">
      <ListRow title={name} subtitle={license} onPress={() => setIsTextVisible(true)} />
      <BottomSheet isVisible={isTextVisible} title={name} onClose={() => setIsTextVisible(false)}>
        <Text selectable variant="caption" color="textSecondary">
          {text}
        </Text>
      </BottomSheet>
    </Card>
  );
}
