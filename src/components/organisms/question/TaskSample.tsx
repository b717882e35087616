import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {findMediaLink} from '../../../api/media';
import type {Schemas} from '../../../api/types';
import {useMediaUri} from '../../../hooks/useMediaUri';
import {Column, Row} from '../../atoms/Layout';
import {Text} from '../../atoms/Text';
import {PlayButton} from '../../molecules/PlayButton';

export interface TaskSampleProps {
  title: string;
  result: Schemas['AttemptResult'];
  review: Schemas['QuestionReview'];
}

/** The sample answer of a speaking or writing task, with its audio if it has any. */
export function TaskSample({title, result, review}: TaskSampleProps): ReactElement {
  const {t} = useTranslation('tests');
  const link = findMediaLink(result.media, review.sampleAudio?.mediaKey);
  const audio = useMediaUri(link, {attemptId: result.id});
  return (
    <Column gap="sm">
      <Row gap="md">
        <Column flex={1}>
          <Text variant="label">{title}</Text>
        </Column>
        {link && <PlayButton {...audio} variant="primary" label={t('results.playSample')} />}
      </Row>
      <Text selectable>{review.sampleAnswer}</Text>
    </Column>
  );
}
