import Scale from 'lucide-react-native/icons/scale';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Column} from '../../atoms/Layout';
import {Text} from '../../atoms/Text';
import {ListGroup} from '../../molecules/ListGroup';
import {ListRow} from '../../molecules/ListRow';
import {BottomSheet} from '../BottomSheet';

/** A row that opens the explanation of how answers of this kind are scored. */
export function ScoringMethod({kind}: {kind: 'speaking' | 'writing'}): ReactElement {
  const {t} = useTranslation('feedback');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const topics: Record<string, {title: string; text: string}> = t(`method.${kind}`, {
    returnObjects: true,
  });
  return (
    <>
      <ListGroup>
        <ListRow
          icon={Scale}
          tone={kind}
          title={t('method.title')}
          subtitle={t('method.subtitle')}
          onPress={() => setIsSheetVisible(true)}
        />
      </ListGroup>
      <BottomSheet
        isVisible={isSheetVisible}
        title={t('method.title')}
        onClose={() => setIsSheetVisible(false)}
      >
        {Object.values(topics).map(({title, text}) => (
          <Column key={title} gap="xxs">
            <Text role="heading" variant="label">
              {title}
            </Text>
            <Text color="textSecondary">{text}</Text>
          </Column>
        ))}
      </BottomSheet>
    </>
  );
}
