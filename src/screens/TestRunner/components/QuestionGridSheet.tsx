import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../../components/atoms/Button';
import {BottomSheet} from '../../../components/organisms/BottomSheet';
import {CompletionLegend, QuestionGrid} from '../../../components/organisms/question/QuestionGrid';
import {useGridCells} from '../hooks/useGridCells';
import type {PageProps} from './pageProps';

export function QuestionGridSheet({pages, navigation}: PageProps): ReactElement {
  const {t} = useTranslation('tests', {keyPrefix: 'runner'});
  const cells = useGridCells(pages, navigation.showPage);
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
      <QuestionGrid cells={cells} />
      <CompletionLegend />
    </BottomSheet>
  );
}
