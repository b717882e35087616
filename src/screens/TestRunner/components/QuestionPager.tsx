import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {useServices} from '../../../services/ServicesContext';
import {canNavigateFreely} from '../navigationRules';
import {useRunner} from '../RunnerContext';
import type {PageProps} from './pageProps';
import {type PageTools, QuestionPage} from './QuestionPage';

/** Has an empty view for every page, and mounts only the open question and its neighbours. */
export function QuestionPager({
  page,
  pages,
  navigation,
  ...tools
}: PageProps & PageTools): ReactElement {
  const {PagerView} = useServices();
  const runner = useRunner();
  return (
    <PagerView
      pageIndex={page.pageIndex}
      onPageChange={navigation.showPage}
      isSwipeEnabled={canNavigateFreely(runner)}
      style={styles.pager}
    >
      {pages.map((other, index) => (
        <View key={other.question.id} collapsable={false} aria-hidden={other !== page}>
          {Math.abs(index - page.pageIndex) <= 1 && (
            <QuestionPage
              attemptId={runner.attemptId}
              section={runner.section.section}
              page={other}
              isCurrent={other === page}
              {...tools}
            />
          )}
        </View>
      ))}
    </PagerView>
  );
}

const styles = StyleSheet.create({pager: {flex: 1}});
