import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Card} from '../../../components/atoms/Card';
import {Row} from '../../../components/atoms/Layout';
import {Text} from '../../../components/atoms/Text';
import {FeedbackCard} from '../../../components/organisms/feedback/FeedbackCard';
import {formatScore} from '../../../utils/formatScore';
import {PaceTimeline, type PaceTimelineProps} from './PaceTimeline';

export function PaceCard(props: PaceTimelineProps): ReactElement {
  const {t} = useTranslation('feedback', {keyPrefix: 'pace'});
  const {wordsPerMinute, meanRunWords, fillerCount, pauses} = props.measures;
  const longPauseCount = pauses.filter(pause => pause.isLong).length;
  const statistics = [
    {value: wordsPerMinute, label: t('wordsPerMinute')},
    {value: meanRunWords, label: t('runLength')},
    {value: longPauseCount, label: t('longPauses', {count: longPauseCount})},
    {value: fillerCount, label: t('fillers', {count: fillerCount})},
  ];
  return (
    <FeedbackCard title={t('title')}>
      <View accessible role="img" aria-label={t('chart', {wordsPerMinute, longPauseCount})}>
        <PaceTimeline {...props} />
      </View>
      <Row wrap gap="sm" align="stretch">
        {statistics.map(({value, label}) => (
          <Card key={label} accessible variant="muted" padding="md" style={styles.statistic}>
            <Text variant="heading">{formatScore(value)}</Text>
            <Text variant="caption" color="textSecondary">
              {label}
            </Text>
          </Card>
        ))}
      </Row>
      <Text variant="caption" color="textSecondary">
        {t('hint')}
      </Text>
    </FeedbackCard>
  );
}

const styles = StyleSheet.create({
  statistic: {flexGrow: 1, flexBasis: '40%'},
});
