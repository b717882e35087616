import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {TextButton} from '../../../components/atoms/TextButton';
import {useIsKeyboardVisible} from '../../../hooks/useIsKeyboardVisible';
import {useWindowClass} from '../../../hooks/useWindowClass';
import {createStyles} from '../../../theme/createStyles';
import {getActiveTrack, getPageTrack, hasTrackEnded} from '../navigationRules';
import {useRunner} from '../RunnerContext';
import type {PageProps} from './pageProps';
import {RunnerPlayer} from './RunnerPlayer';

/** Holds the player above the pager, so that changing the page never interrupts it. */
export function SectionPlayer({page, pages, navigation}: PageProps): ReactElement | null {
  const {t} = useTranslation('tests');
  const runner = useRunner();
  const styles = useStyles();
  const {isShort} = useWindowClass();
  // A short screen has no room for the player, the keyboard and the field. The audio continues.
  const isCollapsed = useIsKeyboardVisible() && isShort;
  const pageTrack = getActiveTrack(runner, pages, page);
  if (pageTrack === null) {
    return null;
  }
  const belongsToOtherPart =
    pageTrack.id !== getPageTrack(page)?.id && !hasTrackEnded(runner, pageTrack.id);
  return (
    <View aria-hidden={isCollapsed} style={isCollapsed ? styles.collapsed : styles.expanded}>
      <RunnerPlayer key={pageTrack.id} pageTrack={pageTrack} />
      {belongsToOtherPart && (
        <TextButton
          icon={ArrowRight}
          label={t('track.showQuestions')}
          onPress={() => navigation.showPage(pageTrack.page.pageIndex)}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({spacing}) => ({
  expanded: {paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs},
  collapsed: {height: 0, overflow: 'hidden'},
}));
