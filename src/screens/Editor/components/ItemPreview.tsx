import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {DRAFT_MEDIA_SOURCE} from '../../../api/editorMedia';
import type {Schemas} from '../../../api/types';
import {Card} from '../../../components/atoms/Card';
import {Text} from '../../../components/atoms/Text';
import {ItemHeading} from '../../../components/molecules/ItemHeading';
import {ClipPlayer} from '../../../components/organisms/clip/ClipPlayer';
import {LessonBlocks} from '../../../components/organisms/LessonBlocks';
import {PassageView} from '../../../components/organisms/passage/PassageView';
import {SectionOutline} from '../../../components/organisms/SectionOutline';
import {TrackPlayer} from '../../../components/organisms/TrackPlayer';
import {CardDetails} from '../../../components/organisms/words/CardDetails';
import {WordDialogue} from '../../../components/organisms/words/WordDialogue';
import {WordHeader} from '../../../components/organisms/words/WordHeader';
import {WordLesson} from '../../../components/organisms/words/WordLesson';
import {ScreenList} from '../../../components/templates/ScreenList';
import {formatDuration} from '../../../utils/formatDuration';
import {joinDetails} from '../../../utils/joinDetails';

type Props = {item: Schemas['ItemDetail']};

/** What a learner sees of an item apart from its questions. */
export function ItemPreview({item}: Props): ReactElement {
  if (item.video?.mediaKey) {
    return <ClipPlayer item={item} source={DRAFT_MEDIA_SOURCE} />;
  }
  return (
    <ScreenList
      ListHeaderComponent={<ItemMaterial item={item} />}
      data={item.lexicon.filter(entry => item.words.includes(entry.key))}
      renderItem={({item: entry}) => (
        <Card gap="md">
          <WordHeader entry={entry} />
          <CardDetails entry={entry} />
        </Card>
      )}
    />
  );
}

function ItemMaterial({item}: Props) {
  const {t} = useTranslation('editor');
  const details = joinDetails(
    item.topic,
    item.durationSeconds > 0 && formatDuration(item.durationSeconds),
  );
  const heading = (
    <ItemHeading item={{...item, title: item.title || t('untitled')}} details={details} />
  );
  if (item.kind === 'tutorial' && item.section === 'vocabulary') {
    return (
      <>
        {heading}
        <WordDialogue item={item} source={DRAFT_MEDIA_SOURCE} />
        <WordLesson item={item} />
      </>
    );
  }
  return (
    <>
      {heading}
      {item.description !== '' && <Text>{item.description}</Text>}
      {item.kind === 'test' && item.sections.length > 0 && (
        <SectionOutline sections={item.sections} />
      )}
      {item.passage && (
        <PassageView
          passage={item.passage.title === item.title ? {...item.passage, title: ''} : item.passage}
          lexicon={item.lexicon}
        />
      )}
      {item.audio?.mediaKey != null && (
        <TrackPlayer
          track={item.audio}
          media={item.media}
          source={DRAFT_MEDIA_SOURCE}
          script="expanded"
        />
      )}
      <LessonBlocks blocks={item.lesson} />
    </>
  );
}
