import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useLatestAlignment} from '../../../api/editorMedia';
import type {Schemas} from '../../../api/types';
import {Notice} from '../../../components/molecules/Notice';
import {getErrorMessage} from '../../../i18n/errorMessages';
import {hasUntimedLines} from '../model/tracks';

interface AlignmentStatusProps {
  track: Schemas['Track'];
  onStart: (request: Schemas['AlignmentRequest']) => void;
}

/** Offers to time the script of an uploaded file, or to transcribe a file that has none. */
export function AlignmentStatus({track, onStart}: AlignmentStatusProps): ReactElement | null {
  const {t} = useTranslation('editor', {keyPrefix: 'alignment'});
  const {mediaKey, lines} = track;
  const alignment = useLatestAlignment(mediaKey);
  const job = lines.length === 0 ? 'transcription' : 'timing';
  if (mediaKey === null || (job === 'timing' && !hasUntimedLines(track))) {
    return null;
  }
  const action = {label: t(`${job}.action`), onPress: () => onStart({mediaKey, lines})};
  const status = alignment?.data?.status;
  if (alignment?.status === 'pending') {
    return (
      <Notice message={t('pending')} action={{...action, label: t('listening'), isLoading: true}} />
    );
  }
  if (status === 'mismatch') {
    return <Notice tone="warning" message={t(`${job}.mismatch`)} action={action} />;
  }
  if (alignment?.error || status === 'failed') {
    return <Notice tone="error" message={getErrorMessage(alignment?.error)} action={action} />;
  }
  return <Notice message={t(`${job}.offer`)} action={action} />;
}
