import {useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import type {Schemas} from '../../../api/types';
import {spacing} from '../../../theme/metrics';
import {Row} from '../../atoms/Layout';
import {Text} from '../../atoms/Text';
import {TextButton} from '../../atoms/TextButton';
import {Notice} from '../../molecules/Notice';
import {FeedbackCard} from './FeedbackCard';
import {RevisionSheet} from './RevisionSheet';
import {RevisionText} from './RevisionText';

type RevisionCardProps = {title: string; revision: Schemas['TextRevision']; actions?: ReactNode};

export function RevisionCard({
  title,
  revision: {segments},
  actions,
}: RevisionCardProps): ReactElement {
  const {t} = useTranslation('feedback');
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const changeCount = segments.filter(segment => segment.change !== null).length;
  return (
    <FeedbackCard title={title} actions={actions}>
      {changeCount === 0 && <Notice tone="success" message={t('revision.unchanged')} />}
      <RevisionText segments={segments} onSelect={setSelectedIndex} />
      {changeCount > 0 && (
        <Row wrap justify="space-between" style={styles.footer}>
          <Text variant="caption" color="textSecondary">
            {t('revision.hint')}
          </Text>
          <TextButton
            label={t('revision.review', {count: changeCount})}
            onPress={() => setSelectedIndex(0)}
          />
        </Row>
      )}
      {selectedIndex !== null && (
        <RevisionSheet
          segments={segments}
          initialSegmentIndex={selectedIndex}
          onClose={() => setSelectedIndex(null)}
        />
      )}
    </FeedbackCard>
  );
}

const styles = StyleSheet.create({
  footer: {columnGap: spacing.sm, marginVertical: -spacing.sm},
});
