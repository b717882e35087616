import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, useWindowDimensions} from 'react-native';

import {Button} from '../../components/atoms/Button';
import {FadeIn} from '../../components/atoms/FadeIn';
import {HeroHeadline} from '../../components/atoms/HeroHeadline';
import {Column} from '../../components/atoms/Layout';
import {Text} from '../../components/atoms/Text';
import {ScreenFooter} from '../../components/templates/ScreenFooter';
import {ScreenFrame} from '../../components/templates/ScreenFrame';
import type {RootScreenProps} from '../../navigation/types';
import {createStyles} from '../../theme/createStyles';
import {clamp} from '../../utils/clamp';
import {WelcomeArtwork} from './components/WelcomeArtwork';

/** The height of the text and buttons on a small phone. The artwork takes the remainder. */
const RESERVED_HEIGHT = 400;
const MIN_ARTWORK_SIZE = 128;
const MAX_ARTWORK_SIZE = 320;

export function WelcomeScreen({navigation}: RootScreenProps<'Welcome'>): ReactElement {
  const {t} = useTranslation(['auth', 'common']);
  const {height, fontScale} = useWindowDimensions();
  const styles = useStyles();

  return (
    <ScreenFrame surface="hero">
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <Column align="center" gap="xxs">
          <Text variant="heading">{t('common:appName')}</Text>
          <Text variant="caption" color="textSecondary" align="center">
            {t('coverage')}
          </Text>
        </Column>
        <FadeIn>
          <WelcomeArtwork
            size={clamp(height - RESERVED_HEIGHT * fontScale, MIN_ARTWORK_SIZE, MAX_ARTWORK_SIZE)}
          />
        </FadeIn>
        <Column gap="sm">
          <HeroHeadline first={t('tagline.first')} second={t('tagline.second')} align="center" />
          <Text color="textSecondary" align="center">
            {t('welcome.message')}
          </Text>
        </Column>
      </ScrollView>
      <ScreenFooter>
        <Button label={t('welcome.start')} onPress={() => navigation.navigate('SignUp')} />
        <Button
          variant="ghost"
          label={t('welcome.signIn')}
          onPress={() => navigation.navigate('SignIn')}
        />
      </ScreenFooter>
    </ScreenFrame>
  );
}

const useStyles = createStyles(({spacing}) => ({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'space-evenly',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
  },
}));
