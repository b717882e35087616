import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../../components/atoms/Button';
import {Text} from '../../../components/atoms/Text';
import {ButtonRow} from '../../../components/molecules/ButtonRow';
import {Notice} from '../../../components/molecules/Notice';
import {BottomSheet} from '../../../components/organisms/BottomSheet';
import {
  CompletionLegend,
  type GridCell,
  QuestionGrid,
} from '../../../components/organisms/question/QuestionGrid';
import {useGridCells} from '../hooks/useGridCells';
import {canNavigateFreely} from '../navigationRules';
import {useRunner} from '../RunnerContext';
import type {PageProps} from './pageProps';

/**
 * The section's pages, or the confirmation that ends the section. They share one sheet because iOS
 * cannot present a modal while it dismisses another.
 */
export function QuestionGridSheet({pages, navigation}: PageProps): ReactElement {
  const {t} = useTranslation('tests', {keyPrefix: 'runner'});
  const cells = useGridCells(pages, navigation.showPage);
  const scope = navigation.isLastSection ? 'test' : 'section';
  const finishLabel = t(`finishWarning.${scope}.confirm`);
  const closeSheet = () => navigation.setOverlay(null);

  if (navigation.overlay === 'grid') {
    const footer = (
      <Button
        variant="secondary"
        label={finishLabel}
        onPress={() => navigation.setOverlay('finishWarning')}
      />
    );
    return (
      <BottomSheet isVisible title={t('grid.title')} footer={footer} onClose={closeSheet}>
        <QuestionGrid cells={cells} />
        <CompletionLegend />
      </BottomSheet>
    );
  }

  const footer = (
    <ButtonRow>
      <Button variant="secondary" label={t('finishWarning.cancel')} onPress={closeSheet} />
      <Button label={finishLabel} onPress={navigation.endSection} />
    </ButtonRow>
  );
  return (
    <BottomSheet
      isVisible
      title={t(`finishWarning.${scope}.title`)}
      footer={footer}
      onClose={closeSheet}
    >
      <Text color="textSecondary">{t(`finishWarning.${scope}.message`)}</Text>
      <IncompletePages cells={cells} />
    </BottomSheet>
  );
}

/** Links to the unanswered and flagged pages that the learner can still reach. */
function IncompletePages({cells}: {cells: GridCell[]}) {
  const {t} = useTranslation('tests', {keyPrefix: 'runner.finishWarning'});
  const isNavigationFree = canNavigateFreely(useRunner());
  const incompleteCells = cells
    .filter(cell => cell.isCurrent || isNavigationFree)
    .filter(cell => cell.status !== 'answered' || cell.isFlagged)
    .map(cell => ({...cell, isCurrent: false}));
  const hasUnanswered = incompleteCells.some(cell => cell.status !== 'answered');
  return (
    incompleteCells.length > 0 && (
      <>
        <Notice tone="warning" message={t(hasUnanswered ? 'unanswered' : 'flagged')} />
        <QuestionGrid cells={incompleteCells} />
      </>
    )
  );
}
