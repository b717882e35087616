import type {ReactElement} from 'react';

import {createStyles} from '../../../theme/createStyles';
import {Card, type CardProps} from '../../atoms/Card';

type SpeechBubbleProps = CardProps & {isReply: boolean; isActive?: boolean};

export function SpeechBubble({isReply, isActive, ...props}: SpeechBubbleProps): ReactElement {
  const styles = useStyles();
  return (
    <Card
      {...props}
      variant={isReply ? 'accent' : 'muted'}
      padding="none"
      style={[styles.bubble, isReply ? styles.reply : styles.opening, isActive && styles.active]}
    />
  );
}

const useStyles = createStyles(({colors, spacing}) => ({
  bubble: {maxWidth: '88%', paddingHorizontal: spacing.md, paddingVertical: spacing.sm},
  opening: {alignSelf: 'flex-start', borderBottomLeftRadius: spacing.xs},
  reply: {alignSelf: 'flex-end', borderBottomRightRadius: spacing.xs},
  active: {borderColor: colors.text},
}));
