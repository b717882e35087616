import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useItem} from '../../api/content';
import type {Schemas} from '../../api/types';
import {Chip} from '../../components/atoms/Chip';
import {Column} from '../../components/atoms/Layout';
import {Skeleton} from '../../components/atoms/Skeleton';
import {Text} from '../../components/atoms/Text';
import {SkeletonCard} from '../../components/molecules/SkeletonCard';
import {DownloadButton} from '../../components/organisms/DownloadButton';
import {findLineWithWord} from '../../components/organisms/passage/passageText';
import {QueryView} from '../../components/organisms/QueryView';
import {TrackPlayer} from '../../components/organisms/TrackPlayer';
import {TranslationPanel, type WordSelection} from '../../components/organisms/TranslationPanel';
import {StackScreen} from '../../components/templates/StackScreen';
import type {RootScreenProps} from '../../navigation/types';
import {createStyles} from '../../theme/createStyles';
import {spacing} from '../../theme/metrics';

const PLAYER_HEIGHT = 116;

export function ListeningScreen({route}: RootScreenProps<'Listening'>): ReactElement {
  const {itemId} = route.params;
  const query = useItem(itemId);
  const insets = useSafeAreaInsets();
  const skeleton = (
    <>
      <Skeleton height={PLAYER_HEIGHT} radius="hero" />
      <SkeletonCard lineCount={10} />
    </>
  );
  return (
    <StackScreen
      title={query.data?.title}
      actions={query.data && <DownloadButton itemId={itemId} />}
      body="fixed"
    >
      <QueryView query={query} itemId={itemId} skeleton={skeleton}>
        {item => (
          <Column flex={1} gap="sm" style={{paddingBottom: Math.max(insets.bottom, spacing.lg)}}>
            {item.audio && (
              <TrackPlayer track={item.audio} media={item.media} source={{itemId}} script="fill" />
            )}
            {item.lexicon.length > 0 && <KeyWords item={item} />}
          </Column>
        )}
      </QueryView>
    </StackScreen>
  );
}

function KeyWords({item}: {item: Schemas['ItemDetail']}) {
  const {t} = useTranslation('tests');
  const styles = useStyles();
  const [selection, setSelection] = useState<WordSelection | null>(null);

  function selectWord(entry: Schemas['LexiconEntryView']) {
    const line = findLineWithWord(item.audio?.lines ?? [], entry);
    setSelection({entry, sentence: line?.text ?? ''});
  }

  return (
    <View style={styles.keyWords}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        <Text variant="labelSmall" color="textSecondary">
          {t('library.keyWords')}
        </Text>
        {item.lexicon.map(entry => (
          <Chip key={entry.key} label={entry.word} onPress={() => selectWord(entry)} />
        ))}
      </ScrollView>
      <TranslationPanel selection={selection} onClose={() => setSelection(null)} />
    </View>
  );
}

const useStyles = createStyles(() => ({
  keyWords: {marginHorizontal: -spacing.gutter},
  chips: {alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.gutter},
}));
