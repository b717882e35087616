import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useCatalogue, useItem} from '../../api/content';
import type {Schemas} from '../../api/types';
import {Column, Row} from '../../components/atoms/Layout';
import {Skeleton} from '../../components/atoms/Skeleton';
import {SectionHeading} from '../../components/molecules/SectionHeading';
import {SkeletonList} from '../../components/molecules/SkeletonList';
import {ClipCard} from '../../components/organisms/clip/ClipCard';
import {ClipPlayer} from '../../components/organisms/clip/ClipPlayer';
import {DownloadButton} from '../../components/organisms/DownloadButton';
import {QueryView} from '../../components/organisms/QueryView';
import {StackScreen} from '../../components/templates/StackScreen';
import {useOpenItem} from '../../hooks/useOpenItem';
import type {RootScreenProps} from '../../navigation/types';
import {spacing} from '../../theme/metrics';
import {filterItems} from '../../utils/itemFilters';

const PLAYER_HEIGHT = 390;
const SUGGESTION_COUNT = 2;

export function ClipScreen({route}: RootScreenProps<'Clip'>): ReactElement {
  const {itemId, lexiconKey} = route.params;
  const {t} = useTranslation('media');
  const insets = useSafeAreaInsets();
  const openItem = useOpenItem();
  const query = useItem(itemId);
  const suggestions = listFollowingClips(useCatalogue().data ?? [], itemId);
  const skeleton = (
    <>
      <Skeleton height={PLAYER_HEIGHT} radius="hero" />
      <SkeletonList rowCount={3} />
    </>
  );
  return (
    <StackScreen
      title={query.data?.title}
      actions={<DownloadButton itemId={itemId} />}
      body="fixed"
    >
      <QueryView query={query} itemId={itemId} skeleton={skeleton}>
        {item => (
          <ClipPlayer key={itemId} item={item} lexiconKey={lexiconKey}>
            <Column gap="md" style={{paddingBottom: insets.bottom + spacing.lg}}>
              {suggestions.length > 0 && <SectionHeading title={t('moreClips')} />}
              <Row align="flex-start" justify="space-between">
                {suggestions.map(clip => (
                  <ClipCard key={clip.id} item={clip} onPress={openItem} />
                ))}
              </Row>
            </Column>
          </ClipPlayer>
        )}
      </QueryView>
    </StackScreen>
  );
}

/** Wraps around the catalogue, so that following the suggestions reaches every clip. */
function listFollowingClips(items: Schemas['ItemSummary'][], itemId: string) {
  const clips = filterItems(items, {kinds: ['clip']});
  const index = clips.findIndex(clip => clip.id === itemId);
  const precedingClips = clips.slice(0, Math.max(index, 0));
  return [...clips.slice(index + 1), ...precedingClips].slice(0, SUGGESTION_COUNT);
}
