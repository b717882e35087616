import Upload from 'lucide-react-native/icons/upload';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useApiClient} from '../../../api/client';
import type {Schemas} from '../../../api/types';
import {Button} from '../../../components/atoms/Button';
import {Card} from '../../../components/atoms/Card';
import {IconTile} from '../../../components/atoms/IconTile';
import {Text} from '../../../components/atoms/Text';
import {AudioPlayer} from '../../../components/organisms/AudioPlayer';
import {usePlayback} from '../../../hooks/usePlayback';
import {createStyles} from '../../../theme/createStyles';
import {UploadControl} from '../fields/UploadControl';
import {useDraftMediaUri} from '../hooks/useDraftMediaUri';
import {useFileUpload} from '../hooks/useFileUpload';

interface TrackMediaProps {
  track: Schemas['Track'];
  kind: 'audio' | 'video';
  onUploaded: (media: Schemas['UploadedMedia']) => void;
}

/** The file of a track: its player, and the control that uploads or replaces it. */
export function TrackMedia({track, kind, onUploaded}: TrackMediaProps): ReactElement {
  const {t} = useTranslation('editor', {keyPrefix: 'upload'});
  const styles = useStyles();
  const api = useApiClient();
  const playback = usePlayback({...useDraftMediaUri(track.mediaKey), durationMs: track.durationMs});
  const upload = useFileUpload(
    kind,
    options => api.upload('/editor/media', {...options, query: {kind}}),
    onUploaded,
  );
  if (track.mediaKey === null) {
    return (
      <UploadControl upload={upload}>
        <Card padding="xl" gap="sm" style={styles.placeholder} onPress={upload.pickFile}>
          <IconTile icon={Upload} tone="accent" />
          <Text variant="label">{t(`add.${kind}`)}</Text>
          <Text variant="caption" color="textSecondary" align="center">
            {t(`formats.${kind}`)}
          </Text>
        </Card>
      </UploadControl>
    );
  }
  return (
    <>
      <AudioPlayer playback={playback} track={track} />
      <UploadControl upload={upload}>
        <Button
          variant="secondary"
          size="medium"
          icon={Upload}
          label={t(`replace.${kind}`)}
          onPress={upload.pickFile}
        />
      </UploadControl>
    </>
  );
}

const useStyles = createStyles(({colors}) => ({
  placeholder: {alignItems: 'center', borderStyle: 'dashed', borderColor: colors.textSecondary},
}));
