import Puzzle from 'lucide-react-native/icons/puzzle';
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {ShortcutRow} from './ShortcutRow';

/** Opens the activities on one deck or, without `itemId`, on the weakest cards of all. */
export function ActivityShortcuts({itemId}: {itemId?: string}): ReactElement {
  const {t} = useTranslation('words');
  const navigation = useAppNavigation();
  return (
    <ShortcutRow
      shortcuts={[
        {
          title: t('match.title'),
          subtitle: t('match.description'),
          icon: Puzzle,
          tone: 'reading',
          onPress: () => navigation.navigate('MatchActivity', {itemId}),
        },
        {
          title: t('cloze.title'),
          subtitle: t('cloze.description'),
          icon: TextCursorInput,
          tone: 'writing',
          onPress: () => navigation.navigate('ClozeActivity', {itemId}),
        },
      ]}
    />
  );
}
