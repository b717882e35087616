import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';

import {createStyles} from '../../../theme/createStyles';
import {Text} from '../../atoms/Text';
import {getOptionStatus, useStatusStyles} from './answerStatus';
import {AnswerStatusIcon} from './AnswerStatusIcon';
import {RichText} from './RichText';
import {convertToPlainText} from './richTokens';

const MARKER_SIZE = 28;

interface OptionRowProps {
  role: 'radio' | 'checkbox';
  /** The letter or number before the text. Without one, the option is a tile for a wrapping row. */
  marker?: string;
  text: string;
  isSelected: boolean;
  /** Undefined outside a review. */
  isCorrect: boolean | undefined;
  onPress: () => void;
}

export function OptionRow({
  role,
  marker,
  text,
  isSelected,
  isCorrect,
  onPress,
}: OptionRowProps): ReactElement {
  const {t} = useTranslation('tests');
  const styles = useStyles();
  const statusStyles = useStatusStyles();
  const status = getOptionStatus(isSelected, isCorrect);
  const plainText = convertToPlainText(text);
  const isReviewed = status !== 'empty' && status !== 'selected';
  return (
    <Pressable
      role={role}
      aria-label={isReviewed ? `${plainText}, ${t(`status.${status}`)}` : plainText}
      aria-checked={isSelected}
      disabled={isCorrect !== undefined}
      onPress={onPress}
      style={({pressed}) => [
        styles.row,
        marker === undefined && styles.tile,
        statusStyles[status],
        pressed && styles.pressed,
      ]}
    >
      {marker !== undefined && (
        <View style={[styles.marker, styles[role], isSelected && styles.selectedMarker]}>
          <Text
            variant="labelSmall"
            color={isSelected ? 'onInverse' : 'text'}
            maxFontSizeMultiplier={1.3}
          >
            {marker}
          </Text>
        </View>
      )}
      <View style={styles.text}>
        <RichText
          text={text}
          isCentered={marker === undefined}
          weight={marker === undefined ? 'semibold' : undefined}
        />
      </View>
      <AnswerStatusIcon status={status} />
    </Pressable>
  );
}

const useStyles = createStyles(({colors, opacities, radii, sizes, spacing}) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: sizes.border,
    borderRadius: radii.card,
  },
  tile: {
    flexGrow: 1,
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    borderRadius: radii.tile,
  },
  text: {flexGrow: 1, flexShrink: 1},
  pressed: {opacity: opacities.pressed},
  marker: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    backgroundColor: colors.surfaceMuted,
  },
  radio: {borderRadius: radii.capsule},
  checkbox: {borderRadius: radii.small},
  selectedMarker: {backgroundColor: colors.inverse},
}));
