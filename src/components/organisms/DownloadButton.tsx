import CircleArrowDown from 'lucide-react-native/icons/circle-arrow-down';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useItem} from '../../api/content';
import type {Schemas} from '../../api/types';
import {useDownload} from '../../hooks/useDownload';
import {formatPercentage} from '../../utils/formatScore';
import {Chip} from '../atoms/Chip';
import {IconButton} from '../atoms/IconButton';
import {DownloadSheet} from './DownloadSheet';

/** A header action that shows an item's download state and opens the sheet that manages it. */
export function DownloadButton({itemId}: {itemId: string}): ReactElement | null {
  const {data: item} = useItem(itemId);
  return item === undefined ? null : <ItemDownloadButton item={item} />;
}

function ItemDownloadButton({item}: {item: Schemas['ItemDetail']}) {
  const {t} = useTranslation('offline');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const download = useDownload(item, isSheetVisible);
  const openSheet = () => setIsSheetVisible(true);
  const isReady = download.status === 'ready';
  return (
    <>
      {download.status === 'running' ? (
        <Chip
          icon={CircleArrowDown}
          label={formatPercentage(download.fraction)}
          onPress={openSheet}
        />
      ) : (
        <IconButton
          icon={isReady ? CircleCheck : CircleArrowDown}
          label={t(`download.title.${download.status}`)}
          variant={isReady ? 'soft' : 'secondary'}
          onPress={openSheet}
        />
      )}
      <DownloadSheet
        item={item}
        download={download}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
