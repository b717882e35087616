import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';

import {createStyles} from '../../../theme/createStyles';
import {SegmentedControl} from '../../molecules/SegmentedControl';

const TABS = ['passage', 'question'] as const;

export type PassageTab = (typeof TABS)[number];

interface PassageTabsProps {
  tab: PassageTab;
  onTabChange: (tab: PassageTab) => void;
  /** Null shows `children` alone. */
  passage: ReactElement | null;
  children: ReactNode;
}

/** Switches between a passage and its question. Both stay mounted and keep their scroll position. */
export function PassageTabs({tab, onTabChange, passage, children}: PassageTabsProps): ReactElement {
  const {t} = useTranslation('tests');
  const styles = useStyles();
  const isPassageVisible = passage !== null && tab === 'passage';

  function changeTab(nextTab: PassageTab) {
    Keyboard.dismiss();
    onTabChange(nextTab);
  }

  return (
    <>
      {passage && (
        <View style={styles.control}>
          <SegmentedControl
            label={t('passage.tabs.label')}
            options={TABS.map(value => ({value, label: t(`passage.tabs.${value}`)}))}
            value={tab}
            onChange={changeTab}
          />
        </View>
      )}
      <View style={styles.panels}>
        <Panel isVisible={!isPassageVisible}>{children}</Panel>
        {passage && <Panel isVisible={isPassageVisible}>{passage}</Panel>}
      </View>
    </>
  );
}

function Panel({isVisible, children}: {isVisible: boolean; children: ReactNode}) {
  const styles = useStyles();
  return (
    <View
      collapsable={false}
      aria-hidden={!isVisible}
      style={[StyleSheet.absoluteFill, isVisible ? styles.visible : styles.hidden]}
    >
      {children}
    </View>
  );
}

const useStyles = createStyles(({spacing}) => ({
  control: {paddingHorizontal: spacing.gutter, paddingTop: spacing.xs, paddingBottom: spacing.sm},
  panels: {flex: 1},
  visible: {zIndex: 1},
  // `display: 'none'` would destroy the native scroll view, and its position with it.
  hidden: {opacity: 0, pointerEvents: 'none'},
}));
