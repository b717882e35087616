import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {HeroCard} from '../../../components/atoms/HeroCard';
import {Column, Row} from '../../../components/atoms/Layout';
import {ProgressBar} from '../../../components/atoms/ProgressBar';
import {Text} from '../../../components/atoms/Text';
import {FeedbackCard} from '../../../components/organisms/feedback/FeedbackCard';
import {MeasureRings} from '../../../components/organisms/feedback/MeasureRings';
import type {InterviewExchange} from '../../../utils/interviews';
import {countCriteria, type Delivery} from '../interviewReport';

const MEASURES = ['wordsPerMinute', 'longPauseCount', 'fillerCount'] as const;

type ReportSummaryProps = {title: string; exchanges: InterviewExchange[]; delivery: Delivery};

export function ReportSummary({title, exchanges, delivery}: ReportSummaryProps): ReactElement {
  const {t} = useTranslation(['interviews', 'feedback']);
  const {coveredCount, count} = countCriteria(exchanges);
  return (
    <>
      <HeroCard gap="lg">
        <Column gap="sm">
          <Text color="textSecondary">{title}</Text>
          {count > 0 && (
            <>
              <Row wrap gap="sm" align="baseline">
                <Text variant="score">{t('report.pointCount', {coveredCount, count})}</Text>
                <Text variant="label">{t('report.pointsCovered')}</Text>
              </Row>
              <ProgressBar fraction={coveredCount / count} />
            </>
          )}
        </Column>
        <MeasureRings scores={delivery} />
      </HeroCard>
      <FeedbackCard title={t('report.delivery')}>
        <Row wrap gap="md" justify="space-between">
          {MEASURES.map(measure => (
            <Column key={measure} accessible>
              <Text variant="heading">{delivery[measure]}</Text>
              <Text variant="caption" color="textSecondary">
                {t(`report.${measure}`)}
              </Text>
            </Column>
          ))}
        </Row>
        <Text variant="caption" color="textSecondary">
          {t('feedback:pace.hint')}
        </Text>
      </FeedbackCard>
    </>
  );
}
