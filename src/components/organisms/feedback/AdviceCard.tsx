import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {Schemas} from '../../../api/types';
import {createStyles} from '../../../theme/createStyles';
import {Column, Row} from '../../atoms/Layout';
import {Text} from '../../atoms/Text';
import {FeedbackCard} from './FeedbackCard';

export function AdviceCard({
  advice,
}: {
  advice: readonly Schemas['LanguageAdvice'][];
}): ReactElement | null {
  const {t} = useTranslation('feedback');
  const styles = useStyles();
  if (advice.length === 0) {
    return null;
  }
  return (
    <FeedbackCard title={t('advice.title')}>
      <Column gap="lg">
        {advice.map(({title, detail, quote, suggestion}, index) => (
          <Row key={index} gap="md" align="flex-start">
            <View style={styles.number}>
              <Text variant="badge" color="onAccent">
                {index + 1}
              </Text>
            </View>
            <Column flex={1} gap="xs">
              <Text variant="label">{title}</Text>
              <Text color="textSecondary">{detail}</Text>
              {quote !== null && <Text style={styles.excerpt}>{t('advice.quote', {quote})}</Text>}
              {suggestion !== null && (
                <Text style={[styles.excerpt, styles.suggestion]}>
                  <Text weight="bold" color="accentText">
                    {t('advice.suggestion')}
                  </Text>{' '}
                  {suggestion}
                </Text>
              )}
            </Column>
          </Row>
        ))}
      </Column>
    </FeedbackCard>
  );
}

const useStyles = createStyles(({colors, radii, spacing}) => ({
  number: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 24,
    minHeight: 24,
    borderRadius: radii.capsule,
    backgroundColor: colors.accent,
  },
  excerpt: {
    overflow: 'hidden',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.tile,
    backgroundColor: colors.surfaceMuted,
  },
  suggestion: {backgroundColor: colors.selected},
}));
