import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import {type ReactElement, useCallback, useReducer, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';

import {EmptyState} from '../../../components/molecules/EmptyState';
import {type PassageTab, PassageTabs} from '../../../components/organisms/passage/PassageTabs';
import {ScreenBody} from '../../../components/templates/ScreenBody';
import {StackScreen} from '../../../components/templates/StackScreen';
import {useIsKeyboardVisible} from '../../../hooks/useIsKeyboardVisible';
import {useWindowClass} from '../../../hooks/useWindowClass';
import {spacing} from '../../../theme/metrics';
import {formatQuestionPosition} from '../../../utils/formatSection';
import type {TestPage} from '../../../utils/testPages';
import {INITIAL_CALCULATOR_STATE, pressKey} from '../calculator';
import {isQuestionHidden} from '../navigationRules';
import {useRunner} from '../RunnerContext';
import {CalculatorPanel} from './CalculatorPanel';
import {KeyboardToolbar} from './KeyboardToolbar';
import {PageFooter} from './PageFooter';
import type {PageProps} from './pageProps';
import {QuestionPager} from './QuestionPager';
import {RunnerPassage} from './RunnerPassage';
import {RunnerTimer} from './RunnerTimer';
import {SectionPlayer} from './SectionPlayer';

/** The pages that are answered on the screen, under the section's one player. */
export function WrittenPages(props: PageProps): ReactElement {
  const {page, pages, navigation} = props;
  const {setOverlay} = navigation;
  const runner = useRunner();
  const windowClass = useWindowClass();
  const isKeyboardVisible = useIsKeyboardVisible();
  const [tab, setTab] = usePassageTab(props);
  const [calculator, pressCalculatorKey] = useReducer(pressKey, INITIAL_CALCULATOR_STATE);
  const [isCalculatorVisible, setIsCalculatorVisible] = useState(false);
  const openNotes = useCallback(() => setOverlay('notes'), [setOverlay]);
  const toggleCalculator = useCallback(() => {
    Keyboard.dismiss();
    setIsCalculatorVisible(isVisible => !isVisible);
  }, []);

  const footer = isCalculatorVisible ? (
    <CalculatorPanel
      state={calculator}
      question={page.question}
      onKeyPress={pressCalculatorKey}
      onClose={toggleCalculator}
    />
  ) : (
    <PageFooter
      {...props}
      onShowQuestion={tab === 'passage' ? () => setTab('question') : undefined}
    />
  );
  const passage = page.part.passage && (
    <ScreenBody key={page.partId} bottomClearance={spacing.lg}>
      <RunnerPassage page={page} />
    </ScreenBody>
  );
  return (
    <StackScreen
      backIcon="close"
      title={formatQuestionPosition(page.question, runner.section, windowClass)}
      actions={<RunnerTimer />}
      progress={(page.pageIndex + 1) / pages.length}
      body="bare"
      footer={!isKeyboardVisible && footer}
    >
      <SectionPlayer {...props} />
      <PassageTabs tab={tab} onTabChange={setTab} passage={passage}>
        {isQuestionHidden(runner, page) ? (
          <ListeningPlaceholder part={page.part} onNotesPress={openNotes} />
        ) : (
          <QuestionPager
            {...props}
            isToolbarHidden={isCalculatorVisible && windowClass.isShort}
            onNotesPress={openNotes}
            onCalculatorPress={runner.section.section === 'quant' ? toggleCalculator : undefined}
          />
        )}
      </PassageTabs>
      {isKeyboardVisible && <KeyboardToolbar />}
    </StackScreen>
  );
}

type ListeningPlaceholderProps = {part: TestPage['part']; onNotesPress: () => void};

/** Takes the question's place while a forward-only mock plays its recording. */
function ListeningPlaceholder({part, onNotesPress}: ListeningPlaceholderProps) {
  const {t} = useTranslation('tests', {keyPrefix: 'runner.listen'});
  return (
    <ScreenBody bottomClearance={spacing.lg}>
      <EmptyState
        illustration="conversation"
        title={part.title || t('title')}
        message={`${part.instructions} ${t('message')}`.trim()}
        secondaryAction={{label: t('takeNotes'), icon: NotebookPen, onPress: onNotesPress}}
      />
    </ScreenBody>
  );
}

/** The first page of a part opens on its passage, and every later page on its question. */
function usePassageTab({page}: PageProps): [PassageTab, (tab: PassageTab) => void] {
  const [tabsByPage, setTabsByPage] = useState<Record<number, PassageTab>>({});
  const startsPassage = page.part.passage !== null && page.part.questions[0] === page.question;
  const tab = tabsByPage[page.pageIndex] ?? (startsPassage ? 'passage' : 'question');
  return [tab, nextTab => setTabsByPage({...tabsByPage, [page.pageIndex]: nextTab})];
}
