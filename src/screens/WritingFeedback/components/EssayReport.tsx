import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Schemas} from '../../../api/types';
import {Badge} from '../../../components/atoms/Badge';
import {Card} from '../../../components/atoms/Card';
import {HeroCard} from '../../../components/atoms/HeroCard';
import {Column, Row} from '../../../components/atoms/Layout';
import {EmptyState} from '../../../components/molecules/EmptyState';
import {Notice} from '../../../components/molecules/Notice';
import {AdviceCard} from '../../../components/organisms/feedback/AdviceCard';
import {BandSummary} from '../../../components/organisms/feedback/BandSummary';
import {ChecklistCard} from '../../../components/organisms/feedback/ChecklistCard';
import {FeedbackCard} from '../../../components/organisms/feedback/FeedbackCard';
import {MeasureBar} from '../../../components/organisms/feedback/MeasureBar';
import {RevisionCard} from '../../../components/organisms/feedback/RevisionCard';
import {formatBand} from '../../../utils/formatScore';

export function EssayReport({essay}: {essay: Schemas['EssayEvaluation']}): ReactElement {
  const {t} = useTranslation(['feedback', 'common']);
  const {bandOrScore, maximumScore, revision, status} = essay;
  if (bandOrScore === null) {
    return (
      <Card>
        <EmptyState
          illustration="search"
          title={t('unscorable.title')}
          message={t(status === 'not_english' ? 'unscorable.not_english' : 'unscorable.too_short')}
        />
      </Card>
    );
  }
  const isTooShort = essay.checks.some(check => check.kind === 'length' && !check.isPassed);
  return (
    <>
      <HeroCard padding="lg">
        <Row wrap gap="sm" justify="space-between">
          <BandSummary value={bandOrScore} maximum={maximumScore} range={essay.scoreRange} />
          <Column gap="sm" align="flex-end">
            <Badge
              tone={isTooShort ? 'warning' : 'accent'}
              label={t('common:wordCount', {count: essay.wordCount})}
            />
            <Badge tone="neutral" label={t('writing.corrections', {count: revision.errorCount})} />
          </Column>
        </Row>
      </HeroCard>
      {status === 'off_topic' && (
        <Notice tone="warning" title={t('offTopic.title')} message={t('offTopic.message')} />
      )}
      <FeedbackCard title={t('writing.criteria')}>
        {essay.criteria.map(({name, score, comment}) => (
          <MeasureBar
            key={name}
            label={name}
            valueText={formatBand(score)}
            fraction={score / maximumScore}
            tone="writing"
            comment={comment}
          />
        ))}
      </FeedbackCard>
      <AdviceCard advice={essay.advice} />
      <RevisionCard title={t('revision.title.writing')} revision={revision} />
      <ChecklistCard
        title={t('writing.checks')}
        entries={essay.checks.map(({message, isPassed}) => ({text: message, isPassed}))}
      />
    </>
  );
}
