import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Recorder} from '../../../audio/Recorder';
import {Button} from '../../../components/atoms/Button';
import {Column, Row} from '../../../components/atoms/Layout';
import {ButtonRow} from '../../../components/molecules/ButtonRow';
import {RecorderButton} from '../../../components/molecules/RecorderButton';
import {useStoreValue} from '../../../hooks/useStoreValue';

type DrillActionsProps = {
  recorder: Recorder;
  hasResult: boolean;
  isLast: boolean;
  onNext: () => void;
};

export function DrillActions({
  recorder,
  hasResult,
  isLast,
  onNext,
}: DrillActionsProps): ReactElement {
  const {t} = useTranslation(['feedback', 'common']);
  const isIdle = useStoreValue(recorder, state => state.status === 'idle');
  if (hasResult) {
    return (
      <ButtonRow>
        <RecorderButton recorder={recorder} variant="secondary" startLabel={t('drill.again')} />
        <Button label={t(isLast ? 'drill.finish' : 'drill.next')} onPress={onNext} />
      </ButtonRow>
    );
  }
  return (
    <Row gap="sm">
      {isIdle && <Button variant="secondary" label={t('common:actions.skip')} onPress={onNext} />}
      <Column flex={1}>
        <RecorderButton recorder={recorder} />
      </Column>
    </Row>
  );
}
