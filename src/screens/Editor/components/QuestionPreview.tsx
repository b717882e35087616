import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {DRAFT_MEDIA_SOURCE} from '../../../api/editorMedia';
import type {Schemas} from '../../../api/types';
import {Badge} from '../../../components/atoms/Badge';
import {Card} from '../../../components/atoms/Card';
import {Text} from '../../../components/atoms/Text';
import {type PassageTab, PassageTabs} from '../../../components/organisms/passage/PassageTabs';
import {PassageView} from '../../../components/organisms/passage/PassageView';
import {QuestionForm} from '../../../components/organisms/question/QuestionForm';
import type {QuestionResponse} from '../../../components/organisms/question/questionProps';
import {TrackPlayer} from '../../../components/organisms/TrackPlayer';
import {ScreenBody} from '../../../components/templates/ScreenBody';
import {spacing} from '../../../theme/metrics';
import {joinDetails} from '../../../utils/joinDetails';
import type {Section} from '../../../utils/sections';
import type {TestPage} from '../../../utils/testPages';
import {isDrawable} from '../model/figures';

interface QuestionPreviewProps {
  item: Schemas['ItemDetail'];
  section: Section;
  page: TestPage;
}

/** A question that can be answered as in practice mode. Nothing is stored or scored. */
export function QuestionPreview({
  item,
  section,
  page: {part, question},
}: QuestionPreviewProps): ReactElement {
  const {t} = useTranslation(['editor', 'taskTypes']);
  const [tab, setTab] = useState<PassageTab>('question');
  const [response, setResponse] = useState<QuestionResponse>();
  const track = question.audio ?? part.audio;
  const passage = part.passage && (
    <ScreenBody bottomClearance={spacing.lg}>
      <PassageView passage={part.passage} lexicon={item.lexicon} />
    </ScreenBody>
  );
  return (
    <PassageTabs tab={tab} onTabChange={setTab} passage={passage}>
      <ScreenBody bottomClearance={spacing.lg}>
        {track?.mediaKey != null && (
          <TrackPlayer track={track} media={item.media} source={DRAFT_MEDIA_SOURCE} />
        )}
        <Badge label={t(`taskTypes:${question.taskType}`)} tone={section} />
        {part.questions[0] === question && part.instructions !== '' && (
          <Text variant="labelSmall" weight="regular" color="textSecondary">
            {joinDetails(part.title, part.instructions)}
          </Text>
        )}
        <QuestionForm
          question={isDrawable(question.figure) ? question : {...question, figure: null}}
          partFigure={isDrawable(part.figure) ? part.figure : null}
          response={response}
          onChange={setResponse}
        />
        {question.referenceText !== null && <Text variant="passage">{question.referenceText}</Text>}
        {question.sampleAnswer !== null && (
          <Card gap="sm">
            <Text variant="label">{t('solution.sample')}</Text>
            <Text>{question.sampleAnswer}</Text>
          </Card>
        )}
      </ScreenBody>
    </PassageTabs>
  );
}
