import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Schemas} from '../../../api/types';
import {Text} from '../../../components/atoms/Text';
import {ItemHeading} from '../../../components/molecules/ItemHeading';
import {PassageView} from '../../../components/organisms/passage/PassageView';
import {SectionOutline} from '../../../components/organisms/SectionOutline';
import {TrackPlayer} from '../../../components/organisms/TrackPlayer';
import {formatDuration} from '../../../utils/formatDuration';
import {joinDetails} from '../../../utils/joinDetails';

/** What a learner sees of an item before its questions. */
export function ItemPreview({item}: {item: Schemas['ItemDetail']}): ReactElement {
  const {t} = useTranslation(['editor', 'common']);
  const details = joinDetails(
    item.topic,
    item.durationSeconds > 0 && formatDuration(item.durationSeconds),
  );
  return (
    <>
      <ItemHeading item={{...item, title: item.title || t('untitled')}} details={details} />
      {item.description !== '' && <Text>{item.description}</Text>}
      {item.kind === 'test' && <SectionOutline sections={item.sections} />}
      {item.passage && <PassageView passage={item.passage} lexicon={item.lexicon} />}
      {item.audio?.mediaKey != null && (
        <TrackPlayer
          track={item.audio}
          media={item.media}
          source={{isDraft: true}}
          script="expanded"
        />
      )}
    </>
  );
}
