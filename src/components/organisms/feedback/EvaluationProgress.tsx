import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';

import {brandColors} from '../../../theme/colors';
import {HeroCard} from '../../atoms/HeroCard';
import {Column, Row} from '../../atoms/Layout';
import {Skeleton} from '../../atoms/Skeleton';
import {Text} from '../../atoms/Text';
import {SkeletonCard} from '../../molecules/SkeletonCard';

type EvaluationProgressProps = {title?: string; message?: string; isCompact: boolean};

export function EvaluationProgress({
  title,
  message,
  isCompact,
}: EvaluationProgressProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Column accessible role="progressbar" aria-label={title ?? t('loading')} gap="md">
      <HeroCard padding="xl">
        <Row gap="lg">
          <ActivityIndicator aria-hidden size="large" color={brandColors.lime} />
          <Column flex={1} gap="xs">
            {title ? <Text variant="label">{title}</Text> : <Skeleton width="60%" height={22} />}
            {message ? (
              <Text variant="caption" color="textSecondary">
                {message}
              </Text>
            ) : (
              <Skeleton width="85%" height={18} />
            )}
          </Column>
        </Row>
      </HeroCard>
      {!isCompact && <SkeletonCard lineCount={4} />}
      {!isCompact && <SkeletonCard />}
    </Column>
  );
}
