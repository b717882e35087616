import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Schemas} from '../../../api/types';
import {Badge} from '../../atoms/Badge';
import {Button} from '../../atoms/Button';
import {Card} from '../../atoms/Card';
import {Row} from '../../atoms/Layout';
import {Text} from '../../atoms/Text';
import {ButtonRow} from '../../molecules/ButtonRow';
import {BottomSheet} from '../BottomSheet';
import {AddWordButton} from '../words/AddWordButton';
import {getRevisedSentence, getRevisionExcerpt} from './revisionExcerpt';
import {RevisionText} from './RevisionText';

type RevisionSheetProps = {
  segments: readonly Schemas['RevisionSegment'][];
  /** The sheet opens on the first change at or after this segment. */
  initialSegmentIndex: number;
  onClose: () => void;
};

/** Steps through the changes of a revision, giving the reason for each. */
export function RevisionSheet({
  segments,
  initialSegmentIndex,
  onClose,
}: RevisionSheetProps): ReactElement | null {
  const {t} = useTranslation(['feedback', 'common']);
  const changes = segments.flatMap(({change}, segmentIndex) =>
    change ? [{...change, segmentIndex}] : [],
  );
  const [changeIndex, setChangeIndex] = useState(() =>
    changes.findIndex(({segmentIndex}) => segmentIndex >= initialSegmentIndex),
  );
  const change = changes[changeIndex];
  if (change === undefined) {
    return null;
  }
  const footer = (
    <ButtonRow>
      {changeIndex > 0 && (
        <Button
          variant="secondary"
          label={t('common:actions.previous')}
          onPress={() => setChangeIndex(changeIndex - 1)}
        />
      )}
      {changeIndex < changes.length - 1 ? (
        <Button
          variant="inverse"
          label={t('common:actions.next')}
          onPress={() => setChangeIndex(changeIndex + 1)}
        />
      ) : (
        <Button variant="inverse" label={t('common:actions.done')} onPress={onClose} />
      )}
    </ButtonRow>
  );
  return (
    <BottomSheet
      isVisible
      title={t('revision.position', {number: changeIndex + 1, total: changes.length})}
      footer={footer}
      onClose={onClose}
    >
      <ChangeDetails segments={segments} change={change} />
    </BottomSheet>
  );
}

type ChangeDetailsProps = Pick<RevisionSheetProps, 'segments'> & {
  change: NonNullable<Schemas['RevisionSegment']['change']> & {segmentIndex: number};
};

function ChangeDetails({segments, change}: ChangeDetailsProps) {
  const {t} = useTranslation('feedback');
  return (
    <>
      <Row wrap gap="sm">
        <Badge
          tone={change.isError ? 'error' : 'info'}
          label={t(change.isError ? 'revision.correction' : 'revision.suggestion')}
        />
        <Badge tone="neutral" label={t(`revision.kind.${change.kind}`)} />
      </Row>
      <Card variant="muted" padding="md">
        <RevisionText segments={getRevisionExcerpt(segments, change.segmentIndex)} />
      </Card>
      <Text aria-live="polite">{change.reason}</Text>
      {change.kind === 'vocabulary' && change.replacement.trim() !== '' && (
        <AddWordButton
          variant="soft"
          word={change.replacement.trim()}
          sentence={getRevisedSentence(segments, change.segmentIndex)}
        />
      )}
    </>
  );
}
