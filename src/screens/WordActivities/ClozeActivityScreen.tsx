import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {SessionFallbackScreen} from '../../components/organisms/words/SessionFallbackScreen';
import {useCardSession} from '../../hooks/useCardSession';
import type {RootScreenProps} from '../../navigation/types';
import {buildClozeQuestions} from './activities';
import {ClozeSession} from './components/ClozeSession';
import {useActivityDeckIds} from './useActivityDeckIds';

export function ClozeActivityScreen({route}: RootScreenProps<'ClozeActivity'>): ReactElement {
  const itemId = route.params?.itemId;
  const {t} = useTranslation('words');
  const {query, session, startNextSession} = useCardSession(
    useActivityDeckIds(itemId),
    buildClozeQuestions,
  );
  return session?.steps.length ? (
    <ClozeSession key={session.id} questions={session.steps} onContinue={startNextSession} />
  ) : (
    <SessionFallbackScreen
      title={t('cloze.title')}
      itemId={itemId}
      query={query}
      session={session}
    />
  );
}
