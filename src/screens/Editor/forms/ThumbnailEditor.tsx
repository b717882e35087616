import ImageIcon from 'lucide-react-native/icons/image';
import Upload from 'lucide-react-native/icons/upload';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Image} from 'react-native';

import {useApiClient} from '../../../api/client';
import {Icon} from '../../../components/atoms/Icon';
import {ListGroup} from '../../../components/molecules/ListGroup';
import {ListRow} from '../../../components/molecules/ListRow';
import {CLIP_ASPECT_RATIO} from '../../../components/organisms/clip/ClipThumbnail';
import {createStyles} from '../../../theme/createStyles';
import {FieldError} from '../fields/FormScreen';
import {UploadControl} from '../fields/UploadControl';
import {useDraftMediaUri} from '../hooks/useDraftMediaUri';
import {useFileUpload} from '../hooks/useFileUpload';
import type {Field} from '../model/field';

export function ThumbnailEditor({field}: {field: Field<string | null>}): ReactElement {
  const {t} = useTranslation('editor');
  const styles = useStyles();
  const api = useApiClient();
  const {uri} = useDraftMediaUri(field.value);
  const upload = useFileUpload(
    'image',
    options => api.upload('/editor/media', {...options, query: {kind: 'image'}}),
    media => field.setValue(media.mediaKey),
  );
  return (
    <UploadControl upload={upload}>
      <ListGroup>
        <ListRow
          icon={ImageIcon}
          leading={uri ? <Image aria-hidden source={{uri}} style={styles.thumbnail} /> : undefined}
          title={t('item.thumbnail')}
          subtitle={t('upload.formats.image')}
          trailing={<Icon icon={Upload} color="textSecondary" />}
          onPress={upload.pickFile}
        />
      </ListGroup>
      <FieldError field={field} />
    </UploadControl>
  );
}

const useStyles = createStyles(({radii, sizes}) => ({
  thumbnail: {height: sizes.tile, aspectRatio: CLIP_ASPECT_RATIO, borderRadius: radii.tile},
}));
