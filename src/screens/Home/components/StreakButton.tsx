import Flame from 'lucide-react-native/icons/flame';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Card} from '../../../components/atoms/Card';
import {Icon} from '../../../components/atoms/Icon';
import {Text} from '../../../components/atoms/Text';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {createStyles} from '../../../theme/createStyles';

export function StreakButton({streakLength}: {streakLength: number}): ReactElement {
  const {t} = useTranslation('progress');
  const navigation = useAppNavigation();
  const styles = useStyles();
  return (
    <Card
      padding="none"
      aria-label={t('streak.length', {count: streakLength})}
      style={styles.pill}
      onPress={() => navigation.navigate('Progress')}
    >
      <Icon icon={Flame} color={streakLength > 0 ? 'warning' : 'textSecondary'} />
      <Text variant="labelSmall" maxFontSizeMultiplier={1.3}>
        {String(streakLength)}
      </Text>
    </Card>
  );
}

const useStyles = createStyles(({radii, sizes, spacing}) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.capsule,
  },
}));
