import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Column} from '../../../components/atoms/Layout';
import {Text} from '../../../components/atoms/Text';
import {Dialog} from '../../../components/organisms/Dialog';
import {QuestionGrid} from '../../../components/organisms/question/QuestionGrid';
import {useGridCells} from '../hooks/useGridCells';
import {canNavigateFreely} from '../navigationRules';
import {useRunner} from '../RunnerContext';
import type {PageProps} from './pageProps';

/** Confirms the end of a section, and links to the unanswered and flagged pages still in reach. */
export function FinishDialog({pages, navigation}: PageProps): ReactElement {
  const {t} = useTranslation('tests', {keyPrefix: 'runner.finishWarning'});
  const runner = useRunner();
  const cells = useGridCells(pages, navigation.showPage)
    .filter(cell => cell.isCurrent || canNavigateFreely(runner))
    .filter(cell => cell.status !== 'answered' || cell.isFlagged)
    .map(cell => ({...cell, isCurrent: false}));
  const hasUnanswered = cells.some(cell => cell.status !== 'answered');
  const scope = navigation.isLastSection ? 'test' : 'section';
  return (
    <Dialog
      isVisible
      icon={hasUnanswered ? CircleAlert : CircleCheck}
      title={t(`${scope}.title`)}
      message={t(`${scope}.message`)}
      confirmLabel={t(`${scope}.confirm`)}
      cancelLabel={t('cancel')}
      onConfirm={navigation.endSection}
      onCancel={() => navigation.setOverlay(null)}
    >
      {cells.length > 0 && (
        <Column gap="sm">
          <Text role="alert" variant="labelSmall" tone="warning">
            {t(hasUnanswered ? 'unanswered' : 'flagged')}
          </Text>
          <QuestionGrid cells={cells} />
        </Column>
      )}
    </Dialog>
  );
}
