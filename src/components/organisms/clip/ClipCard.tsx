import Lock from 'lucide-react-native/icons/lock';
import Play from 'lucide-react-native/icons/play';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';

import type {Schemas} from '../../../api/types';
import {useServices} from '../../../services/ServicesContext';
import {createStyles} from '../../../theme/createStyles';
import {SurfaceProvider} from '../../../theme/ThemeProvider';
import {formatTimer} from '../../../utils/formatDuration';
import {joinDetails} from '../../../utils/joinDetails';
import {HeroBackground} from '../../atoms/HeroBackground';
import {Icon} from '../../atoms/Icon';
import {Column, Row} from '../../atoms/Layout';
import {Text} from '../../atoms/Text';
import {ClipThumbnail} from './ClipThumbnail';

type ClipCardProps = {
  item: Schemas['ItemSummary'];
  /** A featured card spans the screen; any other fills half of a row. */
  isFeatured?: boolean;
  onPress: (item: Schemas['ItemSummary']) => void;
};

export function ClipCard({item, isFeatured = false, onPress}: ClipCardProps): ReactElement {
  const {t} = useTranslation();
  const {apiBaseUrl} = useServices();
  const styles = useStyles();
  const thumbnail = (
    <ClipThumbnail
      uri={item.thumbnailUrl && apiBaseUrl + item.thumbnailUrl}
      style={!isFeatured && styles.thumbnail}
    >
      <SurfaceProvider surface="hero">
        <Row gap="xs" style={styles.duration}>
          {item.isLocked && <Icon icon={Lock} size={12} label={t('item.locked')} />}
          <Text variant="badge">{formatTimer(item.durationSeconds)}</Text>
        </Row>
      </SurfaceProvider>
    </ClipThumbnail>
  );
  const caption = (
    <Column flex={isFeatured ? 1 : undefined}>
      <Text variant={isFeatured ? 'heading' : 'label'}>{item.title}</Text>
      <Text variant="caption" color="textSecondary">
        {joinDetails(
          item.genre && t(`genre.${item.genre}`),
          t('wordCount', {count: item.wordCount}),
        )}
      </Text>
    </Column>
  );
  return (
    <Pressable
      role="button"
      onPress={() => onPress(item)}
      style={({pressed}) => [!isFeatured && styles.cell, pressed && styles.pressed]}
    >
      {isFeatured ? (
        <HeroBackground style={styles.featured}>
          {thumbnail}
          <Row gap="md" style={styles.featuredCaption}>
            {caption}
            <View style={styles.playDisc}>
              <Icon icon={Play} color="onAccent" isFilled />
            </View>
          </Row>
        </HeroBackground>
      ) : (
        <>
          {thumbnail}
          {caption}
        </>
      )}
    </Pressable>
  );
}

const useStyles = createStyles(({brandColors, colors, opacities, radii, sizes, spacing}) => ({
  cell: {width: '48%', gap: 6},
  pressed: {opacity: opacities.pressed},
  thumbnail: {borderRadius: radii.tile},
  duration: {
    position: 'absolute',
    right: 6,
    bottom: 6,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radii.capsule,
    backgroundColor: brandColors.midnight,
  },
  featured: {borderRadius: radii.hero},
  featuredCaption: {paddingHorizontal: spacing.lg, paddingVertical: spacing.md},
  playDisc: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.capsule,
    backgroundColor: colors.accent,
  },
}));
