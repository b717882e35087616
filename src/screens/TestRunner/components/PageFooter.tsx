import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Flag from 'lucide-react-native/icons/flag';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../../components/atoms/Button';
import {IconButton} from '../../../components/atoms/IconButton';
import {Column, Row} from '../../../components/atoms/Layout';
import {useWindowClass} from '../../../hooks/useWindowClass';
import {useAppDispatch} from '../../../store/hooks';
import {toggleFlag} from '../../../store/runnerSlice';
import {canLeavePage, canNavigateFreely} from '../navigationRules';
import {useRunner} from '../RunnerContext';
import type {PageProps} from './pageProps';

type PageFooterProps = PageProps & {
  /** Set while the passage covers the question, so that the main button cannot skip it unseen. */
  onShowQuestion?: () => void;
};

export function PageFooter({page, navigation, onShowQuestion}: PageFooterProps): ReactElement {
  const {t} = useTranslation(['tests', 'common']);
  const runner = useRunner();
  const dispatch = useAppDispatch();
  const size = useWindowClass().isNarrow ? 'medium' : 'large';
  const questionId = page.question.id;
  const isFlagged = runner.session.flaggedQuestionIds.includes(questionId);
  return (
    <Row gap="sm">
      {canNavigateFreely(runner) && (
        <>
          <IconButton
            size={size}
            icon={ChevronLeft}
            label={t('common:actions.previous')}
            isDisabled={page.pageIndex === 0}
            onPress={() => navigation.showPage(page.pageIndex - 1)}
          />
          <IconButton
            size={size}
            icon={LayoutGrid}
            label={t('runner.grid.title')}
            onPress={() => navigation.setOverlay('grid')}
          />
          <IconButton
            size={size}
            icon={Flag}
            label={t(isFlagged ? 'runner.removeFlag' : 'runner.addFlag')}
            variant={isFlagged ? 'inverse' : 'secondary'}
            isFilled={isFlagged}
            onPress={() => dispatch(toggleFlag({attemptId: runner.attemptId, questionId}))}
          />
        </>
      )}
      <Column flex={1}>
        <Button
          size={size}
          label={onShowQuestion ? t('runner.showQuestion') : navigation.nextLabel}
          isDisabled={!canLeavePage(runner, page)}
          onPress={onShowQuestion ?? navigation.requestNextPage}
        />
      </Column>
    </Row>
  );
}
