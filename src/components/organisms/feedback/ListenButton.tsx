import type {ReactElement} from 'react';

import type {MediaSource} from '../../../api/media';
import type {Schemas} from '../../../api/types';
import {useMediaUri} from '../../../hooks/useMediaUri';
import {PlayButton} from '../../molecules/PlayButton';
import {SpeakButton} from '../../molecules/SpeakButton';

type ListenButtonProps = {
  /** The English text, which the phone's voice speaks if `link` is undefined. */
  text: string;
  link: Schemas['MediaLink'] | undefined;
  source: MediaSource;
  /** The accessible name. */
  label: string;
  /** Visible text. Without it the button is a round icon. */
  caption?: string;
};

/** Plays the recording of a question or sample answer, or else speaks its text. */
export function ListenButton({
  text,
  link,
  source,
  label,
  caption,
}: ListenButtonProps): ReactElement {
  const audio = useMediaUri(link, source);
  return link ? (
    <PlayButton {...audio} text={caption} label={label} />
  ) : (
    <SpeakButton text={text} caption={caption} label={label} />
  );
}
