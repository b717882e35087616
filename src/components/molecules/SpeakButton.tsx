import Volume2 from 'lucide-react-native/icons/volume-2';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useSpeech} from '../../hooks/useSpeech';
import {Button, type ButtonProps} from '../atoms/Button';
import {IconButton} from '../atoms/IconButton';

type SpeakButtonProps = Pick<ButtonProps, 'variant' | 'size' | 'icon'> & {
  /** The English text to speak. */
  text: string;
  /** Replaces the accessible name. */
  label?: string;
  /** Visible text. Without it the button is a round icon. */
  caption?: string;
  isSlow?: boolean;
};

export function SpeakButton({
  text,
  label,
  caption,
  isSlow,
  icon = Volume2,
  variant = 'secondary',
  size = 'small',
}: SpeakButtonProps): ReactElement {
  const {t} = useTranslation('audio');
  const {isSpeaking, speakText, stopSpeaking} = useSpeech();
  const buttonProps = {
    icon,
    variant: isSpeaking ? 'soft' : variant,
    onPress: isSpeaking ? stopSpeaking : () => void speakText(text, {isSlow}),
  };
  return caption === undefined ? (
    <IconButton {...buttonProps} label={label ?? t('speech.listen', {text})} />
  ) : (
    <Button {...buttonProps} label={caption} aria-label={label} size={size} />
  );
}
