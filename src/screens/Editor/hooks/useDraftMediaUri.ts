import {useDraftMediaLink} from '../../../api/editorMedia';
import {type MediaUri, useMediaUri} from '../../../hooks/useMediaUri';

export function useDraftMediaUri(mediaKey: string | null): MediaUri {
  const {data: link, error, refetch} = useDraftMediaLink(mediaKey);
  const media = useMediaUri(link, {isDraft: true});
  return link ? media : {uri: null, error, retry: () => void refetch()};
}
