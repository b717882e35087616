import UserRound from 'lucide-react-native/icons/user-round';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {Badge} from '../../../components/atoms/Badge';
import {Card} from '../../../components/atoms/Card';
import {FadeIn} from '../../../components/atoms/FadeIn';
import {HeroBackground} from '../../../components/atoms/HeroBackground';
import {Icon} from '../../../components/atoms/Icon';
import {Text} from '../../../components/atoms/Text';
import {radii, spacing} from '../../../theme/metrics';

const AVATAR_SIZE = 40;
export const BUBBLE_INDENT = AVATAR_SIZE + spacing.sm;

/** Without `speaker`, the bubble is labelled as a follow-up. */
export function InterviewerBubble({speaker, text}: {speaker?: string; text: string}): ReactElement {
  const {t} = useTranslation('interviews');
  return (
    <FadeIn style={styles.row}>
      <HeroBackground style={styles.avatar}>
        <Icon icon={UserRound} color="accentSoft" />
      </HeroBackground>
      <Card accessible gap="xs" padding="md" style={styles.bubble}>
        {speaker === undefined ? (
          <Badge label={t('mock.followUp')} />
        ) : (
          <Text variant="caption" color="textSecondary">
            {speaker}
          </Text>
        )}
        <Text variant="label">{text}</Text>
      </Card>
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm, marginRight: spacing.xl},
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    borderRadius: radii.capsule,
  },
  bubble: {flexShrink: 1, borderBottomLeftRadius: spacing.xs},
});
