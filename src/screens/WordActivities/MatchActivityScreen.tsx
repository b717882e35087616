import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {SessionFallbackScreen} from '../../components/organisms/words/SessionFallbackScreen';
import {useCardSession} from '../../hooks/useCardSession';
import type {RootScreenProps} from '../../navigation/types';
import {buildMatchBoards} from './activities';
import {MatchSession} from './components/MatchSession';
import {useActivityDeckIds} from './useActivityDeckIds';

export function MatchActivityScreen({route}: RootScreenProps<'MatchActivity'>): ReactElement {
  const itemId = route.params?.itemId;
  const {t} = useTranslation('words');
  const {query, session, startNextSession} = useCardSession(
    useActivityDeckIds(itemId),
    buildMatchBoards,
  );
  return session?.steps.length ? (
    <MatchSession key={session.id} boards={session.steps} onContinue={startNextSession} />
  ) : (
    <SessionFallbackScreen
      title={t('match.title')}
      itemId={itemId}
      query={query}
      session={session}
    />
  );
}
