import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Svg from 'react-native-svg';

import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useIsKeyboardVisible} from '../../hooks/useIsKeyboardVisible';
import {useWindowClass} from '../../hooks/useWindowClass';
import {createStyles} from '../../theme/createStyles';
import {spacing} from '../../theme/metrics';
import {SurfaceProvider} from '../../theme/ThemeProvider';
import {FlightPath, GlobeGrid} from '../atoms/GlobeShapes';
import {HeroHeadline} from '../atoms/HeroHeadline';
import {IconButton} from '../atoms/IconButton';
import {Column, Row} from '../atoms/Layout';
import {Logo} from '../atoms/Logo';
import {Text} from '../atoms/Text';
import {ScreenFrame} from './ScreenFrame';

const ARTWORK_SIZE = 280;
const LOGO_SIZE = 36;

type AuthScreenProps = {title: string; message?: string; children: ReactNode};

/** The template of the signed-out forms: the brand above a sheet. */
export function AuthScreen(props: AuthScreenProps): ReactElement {
  const {t} = useTranslation(['auth', 'common']);
  const navigation = useAppNavigation();
  const styles = useStyles();
  const {isShort} = useWindowClass();
  const isKeyboardVisible = useIsKeyboardVisible();
  const hasTagline = !isShort && !isKeyboardVisible;

  return (
    <ScreenFrame surface="hero">
      {hasTagline && <Artwork />}
      <Row gap="md" style={styles.header}>
        <IconButton
          icon={ChevronLeft}
          label={t('common:actions.back')}
          onPress={navigation.goBack}
        />
        <Logo size={LOGO_SIZE} />
      </Row>
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {hasTagline && (
          <Column gap="sm" style={styles.tagline}>
            <HeroHeadline first={t('tagline.first')} second={t('tagline.second')} />
            <Text color="textSecondary">{t('coverage')}</Text>
          </Column>
        )}
        <SurfaceProvider surface="page">
          <FormSheet {...props} />
        </SurfaceProvider>
      </ScrollView>
    </ScreenFrame>
  );
}

function Artwork() {
  const styles = useStyles();
  return (
    <View style={styles.artwork}>
      <Svg aria-hidden width={ARTWORK_SIZE} height={ARTWORK_SIZE} viewBox="-125 -125 250 250">
        <GlobeGrid />
        <FlightPath pathData="M-44 72Q2 38 12-36" planeTransform="translate(15 -60) rotate(8)" />
      </Svg>
    </View>
  );
}

function FormSheet({title, message, children}: AuthScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Column gap="md" style={[styles.sheet, {paddingBottom: Math.max(insets.bottom, spacing.md)}]}>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      {message !== undefined && <Text color="textSecondary">{message}</Text>}
      {children}
    </Column>
  );
}

const useStyles = createStyles(({colors, radii}) => ({
  artwork: {
    position: 'absolute',
    top: 56,
    right: 0,
    width: 0.7 * ARTWORK_SIZE,
    overflow: 'hidden',
  },
  header: {paddingHorizontal: spacing.xl, paddingTop: spacing.sm, paddingBottom: spacing.md},
  content: {flexGrow: 1},
  tagline: {paddingHorizontal: spacing.xl, paddingTop: spacing.lg, paddingBottom: spacing.xxl},
  sheet: {
    flexGrow: 1,
    paddingTop: spacing.xl,
    paddingHorizontal: spacing.xl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
}));
