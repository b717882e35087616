import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../../components/atoms/Button';
import {Text} from '../../../components/atoms/Text';
import {BottomSheet} from '../../../components/organisms/BottomSheet';
import {QuestionGrid} from '../../../components/organisms/question/QuestionGrid';
import {joinDetails} from '../../../utils/joinDetails';
import {sumValues} from '../../../utils/sumValues';
import {countQuestionNumbers} from '../../../utils/testPages';
import {useGridCells} from '../hooks/useGridCells';
import type {PageProps} from './pageProps';

export function QuestionGridSheet({pages, navigation}: PageProps): ReactElement {
  const {t} = useTranslation('tests', {keyPrefix: 'runner'});
  const cells = useGridCells(pages, navigation.showPage);
  const countQuestions = (matching: typeof cells) =>
    sumValues(matching.map(cell => countQuestionNumbers(cell.question)));
  const answeredCount = countQuestions(cells.filter(cell => cell.status === 'answered'));
  const flaggedCount = cells.filter(cell => cell.isFlagged).length;
  return (
    <BottomSheet
      isVisible
      title={t('grid.title')}
      onClose={() => navigation.setOverlay(null)}
      footer={
        <Button
          variant="secondary"
          label={t(`finishWarning.${navigation.isLastSection ? 'test' : 'section'}.confirm`)}
          onPress={() => navigation.setOverlay('finishWarning')}
        />
      }
    >
      <Text color="textSecondary">
        {joinDetails(
          t('grid.answered', {answeredCount, total: countQuestions(cells)}),
          flaggedCount > 0 && t('grid.flagged', {flaggedCount}),
        )}
      </Text>
      <QuestionGrid cells={cells} />
    </BottomSheet>
  );
}
