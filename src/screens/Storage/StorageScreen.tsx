import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {EmptyState} from '../../components/molecules/EmptyState';
import {SectionHeading} from '../../components/molecules/SectionHeading';
import {ScreenList} from '../../components/templates/ScreenList';
import {StackScreen} from '../../components/templates/StackScreen';
import type {RootScreenProps} from '../../navigation/types';
import {type Download, selectDownloads} from '../../store/downloadsSlice';
import {useAppSelector} from '../../store/hooks';
import {DownloadRow} from './components/DownloadRow';
import {RemoveDownloadsDialog} from './components/RemoveDownloadsDialog';
import {StorageSummary} from './components/StorageSummary';

export function StorageScreen({navigation}: RootScreenProps<'Storage'>): ReactElement {
  const {t} = useTranslation('offline');
  const downloads = useAppSelector(selectDownloads);
  const [downloadsToRemove, setDownloadsToRemove] = useState<Download[] | null>(null);

  if (downloads.length === 0) {
    return (
      <StackScreen title={t('storage.title')}>
        <EmptyState
          illustration="download"
          title={t('storage.empty.title')}
          message={t('storage.empty.message')}
          action={{
            label: t('storage.empty.action'),
            onPress: () => navigation.popTo('Tabs', {screen: 'Practice'}),
          }}
        />
      </StackScreen>
    );
  }

  return (
    <StackScreen title={t('storage.title')} body="fixed">
      <ScreenList
        data={downloads}
        keyExtractor={download => download.itemId}
        ListHeaderComponent={
          <>
            <StorageSummary downloads={downloads} />
            <SectionHeading
              title={t('storage.downloads')}
              action={{
                label: t('storage.removeAll'),
                onPress: () => setDownloadsToRemove(downloads),
              }}
            />
          </>
        }
        renderItem={({item}) => (
          <DownloadRow download={item} onRemove={() => setDownloadsToRemove([item])} />
        )}
      />
      {downloadsToRemove && (
        <RemoveDownloadsDialog
          downloads={downloadsToRemove}
          onClose={() => setDownloadsToRemove(null)}
        />
      )}
    </StackScreen>
  );
}
