import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {useAlignment} from '../../../api/editorMedia';
import type {Schemas} from '../../../api/types';
import {Notice} from '../../../components/molecules/Notice';
import {getErrorMessage} from '../../../i18n/errorMessages';
import {hasUntimedLines} from '../model/tracks';

interface AlignmentStatusProps {
  track: Schemas['Track'];
  alignment: ReturnType<typeof useAlignment>;
}

/** Offers to time the script of an uploaded file, or to transcribe a file that has none. */
export function AlignmentStatus({track, alignment}: AlignmentStatusProps): ReactElement | null {
  const {t} = useTranslation('editor', {keyPrefix: 'alignment'});
  const {mediaKey, lines} = track;
  const job = lines.length === 0 ? 'transcription' : 'timing';
  if (mediaKey === null || (job === 'timing' && !hasUntimedLines(track))) {
    return null;
  }
  const action = {label: t(`${job}.action`), onPress: () => alignment.mutate({mediaKey, lines})};
  const status = alignment.data?.status;
  if (alignment.isPending) {
    return (
      <Notice message={t('pending')} action={{...action, label: t('listening'), isLoading: true}} />
    );
  }
  if (status === 'mismatch') {
    return <Notice tone="warning" message={t(`${job}.mismatch`)} action={action} />;
  }
  if (alignment.isError || status === 'failed') {
    return <Notice tone="error" message={getErrorMessage(alignment.error)} action={action} />;
  }
  return <Notice message={t(`${job}.offer`)} action={action} />;
}
