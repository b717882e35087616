import {DRAFT_MEDIA_SOURCE, useDraftMediaLink} from '../../../api/editorMedia';
import {type MediaUri, useMediaUri} from '../../../hooks/useMediaUri';

export function useDraftMediaUri(mediaKey: string | null): MediaUri {
  const {data: link, error, refetch} = useDraftMediaLink(mediaKey);
  const media = useMediaUri(link, DRAFT_MEDIA_SOURCE);
  return link ? media : {uri: null, error, retry: () => void refetch()};
}
