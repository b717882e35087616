import BookOpen from 'lucide-react-native/icons/book-open';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Mic from 'lucide-react-native/icons/mic';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../../components/atoms/Button';
import {Column} from '../../../components/atoms/Layout';
import {ListGroup} from '../../../components/molecules/ListGroup';
import {ListRow} from '../../../components/molecules/ListRow';
import {BottomSheet} from '../../../components/organisms/BottomSheet';
import {useWindowClass} from '../../../hooks/useWindowClass';

type PracticeButtonProps = {
  sampleAnswer: string | null;
  onPractise: (referenceText?: string) => void;
};

export function PracticeButton({sampleAnswer, onPractise}: PracticeButtonProps): ReactElement {
  const {t} = useTranslation('interviews', {keyPrefix: 'tutorial'});
  const {isVeryNarrow} = useWindowClass();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function startPractice(referenceText?: string) {
    setIsSheetVisible(false);
    onPractise(referenceText);
  }

  return (
    <Column flex={1}>
      <Button
        icon={Mic}
        label={t(isVeryNarrow ? 'practiseShort' : 'practise')}
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        isVisible={isSheetVisible}
        title={t('practise')}
        onClose={() => setIsSheetVisible(false)}
      >
        <ListGroup>
          {sampleAnswer !== null && (
            <ListRow
              icon={BookOpen}
              tone="reading"
              title={t('readAloud')}
              subtitle={t('readAloudHint')}
              onPress={() => startPractice(sampleAnswer)}
            />
          )}
          <ListRow
            icon={MessagesSquare}
            tone="speaking"
            title={t('ownWords')}
            subtitle={t('ownWordsHint')}
            onPress={startPractice}
          />
        </ListGroup>
      </BottomSheet>
    </Column>
  );
}
