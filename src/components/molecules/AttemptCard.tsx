import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {formatDuration} from '../../utils/formatDuration';
import {Badge} from '../atoms/Badge';
import {Button, type ButtonAction} from '../atoms/Button';
import {HeroCard} from '../atoms/HeroCard';
import {Column, Row} from '../atoms/Layout';
import {ProgressBar} from '../atoms/ProgressBar';
import {Text} from '../atoms/Text';

type AttemptCardProps = {
  badge: string;
  remainingSeconds?: number;
  title: string;
  details: string;
  fraction: number;
  action: ButtonAction;
};

/** The hero card of an unfinished attempt. */
export function AttemptCard({
  badge,
  remainingSeconds = 0,
  title,
  details,
  fraction,
  action,
}: AttemptCardProps): ReactElement {
  const {t} = useTranslation('tests');
  return (
    <HeroCard gap="sm">
      <Row justify="space-between" gap="sm" wrap>
        <Badge label={badge} />
        {remainingSeconds > 0 && (
          <Text variant="caption" color="textSecondary">
            {t('resume.timeLeft', {duration: formatDuration(remainingSeconds)})}
          </Text>
        )}
      </Row>
      <Column gap="xxs">
        <Text variant="heading">{title}</Text>
        <Text variant="caption" color="textSecondary">
          {details}
        </Text>
      </Column>
      <Row gap="md">
        <Column flex={1}>
          <ProgressBar fraction={fraction} />
        </Column>
        <Button size="medium" {...action} />
      </Row>
    </HeroCard>
  );
}
