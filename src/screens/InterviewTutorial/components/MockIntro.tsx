import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Mic from 'lucide-react-native/icons/mic';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Schemas} from '../../../api/types';
import {ListGroup} from '../../../components/molecules/ListGroup';
import {ListRow} from '../../../components/molecules/ListRow';
import {Notice} from '../../../components/molecules/Notice';
import {LessonBlocks} from '../../../components/organisms/LessonBlocks';
import {ResumeCard} from '../../../components/organisms/ResumeCard';
import {useIsOnline} from '../../../hooks/useIsOnline';

const STEPS = [
  {key: 'listen', icon: Volume2, tone: 'listening'},
  {key: 'answer', icon: Mic, tone: 'speaking'},
  {key: 'report', icon: ClipboardCheck, tone: 'success'},
] as const;

export function MockIntro({item}: {item: Schemas['ItemDetail']}): ReactElement {
  const {t} = useTranslation('interviews', {keyPrefix: 'intro'});
  const isOnline = useIsOnline();
  return (
    <>
      <ResumeCard itemId={item.id} />
      {!isOnline && <Notice message={t('offline')} />}
      <ListGroup>
        {STEPS.map(({key, ...tile}) => (
          <ListRow key={key} title={t(key)} subtitle={t(`${key}Hint`)} {...tile} />
        ))}
      </ListGroup>
      <LessonBlocks blocks={item.lesson} />
    </>
  );
}
