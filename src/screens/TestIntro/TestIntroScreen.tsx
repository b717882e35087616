import Coffee from 'lucide-react-native/icons/coffee';
import Timer from 'lucide-react-native/icons/timer';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useItem} from '../../api/content';
import {isPlanRequiredError} from '../../api/errors';
import type {Schemas} from '../../api/types';
import {Card} from '../../components/atoms/Card';
import {Skeleton} from '../../components/atoms/Skeleton';
import {Text} from '../../components/atoms/Text';
import {ItemHeading} from '../../components/molecules/ItemHeading';
import {ListGroup} from '../../components/molecules/ListGroup';
import {ListRow} from '../../components/molecules/ListRow';
import {Notice} from '../../components/molecules/Notice';
import {SectionHeading} from '../../components/molecules/SectionHeading';
import {SkeletonList} from '../../components/molecules/SkeletonList';
import {DownloadButton} from '../../components/organisms/DownloadButton';
import {QueryView} from '../../components/organisms/QueryView';
import {ResumeCard} from '../../components/organisms/ResumeCard';
import {SectionOutline} from '../../components/organisms/SectionOutline';
import {StackScreen} from '../../components/templates/StackScreen';
import type {RootScreenProps} from '../../navigation/types';
import {formatDuration} from '../../utils/formatDuration';
import {isMistakeReview} from '../../utils/isMistakeReview';
import {isMockExam} from '../../utils/exams';
import {joinDetails} from '../../utils/joinDetails';
import {getTestPages} from '../../utils/testPages';
import {MicrophoneCheck} from './components/MicrophoneCheck';
import {SoundCheck} from './components/SoundCheck';
import {StartActions} from './components/StartActions';

export function TestIntroScreen({route}: RootScreenProps<'TestIntro'>): ReactElement {
  const {itemId} = route.params;
  const query = useItem(itemId);
  // A cached copy outlives the plan that unlocked it.
  const openItem = isPlanRequiredError(query.error) ? undefined : query.data;
  const skeleton = (
    <>
      <Skeleton width="35%" height={24} />
      <Skeleton width="75%" height={32} />
      <SkeletonList rowCount={4} />
    </>
  );
  return (
    <StackScreen
      actions={openItem && <DownloadButton itemId={itemId} />}
      footer={openItem && <StartActions item={openItem} />}
    >
      <QueryView query={query} itemId={itemId} skeleton={skeleton}>
        {item => <TestOverview item={item} />}
      </QueryView>
    </StackScreen>
  );
}

function TestOverview({item}: {item: Schemas['ItemDetail']}) {
  const {t} = useTranslation(['tests', 'common']);
  const pages = getTestPages(item.sections);
  const hasAudio = pages.some(({part, question}) => part.audio ?? question.audio);
  const hasSpeaking = pages.some(({question}) => question.type === 'speaking');
  return (
    <>
      <ItemHeading
        item={item}
        details={joinDetails(
          formatDuration(item.durationSeconds),
          item.format === 'mock' ? t('intro.timedLikeExam') : item.topic,
        )}
      />
      <ResumeCard itemId={item.id} />
      {item.description !== '' && <Text>{item.description}</Text>}
      <SectionOutline sections={item.sections} />
      {(hasAudio || hasSpeaking) && (
        <>
          <SectionHeading title={t('intro.beforeYouStart')} />
          <Card gap="md">
            {hasAudio && <SoundCheck />}
            {hasSpeaking && <MicrophoneCheck />}
          </Card>
        </>
      )}
      {isMistakeReview(item) ? (
        <Notice message={t('intro.mistakeReview.description')} />
      ) : (
        <ModeDescriptions isMock={isMockExam(item)} hasAudio={hasAudio} />
      )}
      {isMockExam(item) && (item.exam === 'toefl' || item.exam === 'gre') && (
        <Notice message={t('intro.adaptive', {exam: t(`common:exam.${item.exam}`)})} />
      )}
    </>
  );
}

function ModeDescriptions({isMock, hasAudio}: {isMock: boolean; hasAudio: boolean}) {
  const {t} = useTranslation('tests');
  const descriptionKey = hasAudio ? 'audioDescription' : 'description';
  return (
    <>
      <SectionHeading title={t('intro.chooseMode')} />
      <ListGroup>
        <ListRow
          icon={Timer}
          title={t(isMock ? 'intro.modes.mock.title' : 'intro.modes.exam.title')}
          subtitle={t(`intro.modes.mock.${descriptionKey}`)}
        />
        <ListRow
          icon={Coffee}
          title={t('intro.modes.practice.title')}
          subtitle={t(`intro.modes.practice.${descriptionKey}`)}
        />
      </ListGroup>
    </>
  );
}
