import Upload from 'lucide-react-native/icons/upload';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useApiClient} from '../../../api/client';
import type {Schemas} from '../../../api/types';
import {Button} from '../../../components/atoms/Button';
import {Card} from '../../../components/atoms/Card';
import {HeroCard} from '../../../components/atoms/HeroCard';
import {IconTile} from '../../../components/atoms/IconTile';
import {Text} from '../../../components/atoms/Text';
import {PlaybackView} from '../../../components/molecules/PlaybackView';
import {AudioPlayer} from '../../../components/organisms/AudioPlayer';
import {ClipControls} from '../../../components/organisms/clip/ClipControls';
import {CLIP_ASPECT_RATIO} from '../../../components/organisms/clip/ClipThumbnail';
import {usePlayback} from '../../../hooks/usePlayback';
import {createStyles} from '../../../theme/createStyles';
import {UploadGuard} from '../components/UploadGuard';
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
  const upload = useFileUpload(
    kind,
    options => api.upload('/editor/media', {...options, query: {kind}}),
    onUploaded,
  );
  const hasFile = track.mediaKey !== null;

  return (
    <>
      {hasFile && <MediaPlayer track={track} kind={kind} />}
      <UploadControl upload={upload}>
        {hasFile ? (
          <Button
            variant="secondary"
            size="medium"
            icon={Upload}
            label={t(`replace.${kind}`)}
            onPress={upload.pickFile}
          />
        ) : (
          <Card padding="xl" gap="sm" style={styles.placeholder} onPress={upload.pickFile}>
            <IconTile icon={Upload} tone="accent" />
            <Text variant="label">{t(`add.${kind}`)}</Text>
            <Text variant="caption" color="textSecondary" align="center">
              {t(`formats.${kind}`)}
            </Text>
          </Card>
        )}
      </UploadControl>
      {upload.progress && <UploadGuard />}
    </>
  );
}

function MediaPlayer({track, kind}: Pick<TrackMediaProps, 'track' | 'kind'>) {
  const styles = useStyles();
  const playback = usePlayback({...useDraftMediaUri(track.mediaKey), durationMs: track.durationMs});
  return kind === 'audio' ? (
    <AudioPlayer playback={playback} track={track} />
  ) : (
    <HeroCard padding="md" gap="sm">
      <PlaybackView playback={playback} style={styles.video} />
      <ClipControls playback={playback} track={track} />
    </HeroCard>
  );
}

const useStyles = createStyles(({colors}) => ({
  video: {width: '100%', aspectRatio: CLIP_ASPECT_RATIO},
  placeholder: {alignItems: 'center', borderStyle: 'dashed', borderColor: colors.textSecondary},
}));
