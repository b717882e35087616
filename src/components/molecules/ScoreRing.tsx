import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Tone} from '../../theme/colors';
import {MISSING_SCORE} from '../../utils/formatScore';
import {Column} from '../atoms/Layout';
import {ProgressRing} from '../atoms/ProgressRing';
import {Text} from '../atoms/Text';

const RING_SIZES = {
  small: {diameter: 56, variant: 'label'},
  medium: {diameter: 80, variant: 'heading'},
  large: {diameter: 152, variant: 'score'},
} as const;

type ScoreRingProps = {
  /** Null shows a dash and an empty ring. */
  value: number | null;
  min?: number;
  max: number;
  /** Replaces the displayed number, for example "7.0". */
  valueText?: string;
  /** Shown inside a large ring and under the other sizes. */
  label: string;
  isLabelHidden?: boolean;
  size?: keyof typeof RING_SIZES;
  tone?: Tone;
};

export function ScoreRing({
  value,
  min = 0,
  max,
  valueText,
  label,
  isLabelHidden = false,
  size = 'medium',
  tone,
}: ScoreRingProps): ReactElement {
  const {t} = useTranslation();
  const {diameter, variant} = RING_SIZES[size];
  const text = value === null ? MISSING_SCORE : (valueText ?? String(value));
  const accessibleName =
    value === null ? t('score.missing', {label}) : t('score.outOf', {label, value: text, max});
  const caption = !isLabelHidden && (
    <Text
      variant={size === 'small' ? 'badge' : 'caption'}
      weight="regular"
      color="textSecondary"
      align="center"
      // Inside the ring the caption has no room to grow.
      maxFontSizeMultiplier={size === 'large' ? 1 : 1.3}
    >
      {label}
    </Text>
  );
  return (
    <Column accessible role="img" aria-label={accessibleName} align="center" gap="xs">
      <ProgressRing fraction={((value ?? min) - min) / (max - min)} size={diameter} tone={tone}>
        <Text variant={variant} weight="bold" maxFontSizeMultiplier={1.3}>
          {text}
        </Text>
        {size === 'large' && caption}
      </ProgressRing>
      {size !== 'large' && caption}
    </Column>
  );
}
