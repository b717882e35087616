import {type NavigationAction, usePreventRemove} from '@react-navigation/native';
import LogOut from 'lucide-react-native/icons/log-out';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Dialog} from '../../../components/organisms/Dialog';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useRunner} from '../RunnerContext';

/** Asks for confirmation before the close button or Android's back button leaves the test. */
export function ExitGuard(): ReactElement {
  const {t} = useTranslation('tests', {keyPrefix: 'runner.exit'});
  const {session} = useRunner();
  const navigation = useAppNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(true, ({data}) => setBlockedAction(data.action));

  function confirmExit() {
    setBlockedAction(null);
    if (blockedAction) {
      navigation.dispatch(blockedAction);
    }
  }

  return (
    <Dialog
      isVisible={blockedAction !== null}
      icon={LogOut}
      title={t('title')}
      message={t(session.mode)}
      confirmLabel={t('confirm')}
      cancelLabel={t('cancel')}
      onConfirm={confirmExit}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
