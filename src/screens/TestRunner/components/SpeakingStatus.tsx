import Check from 'lucide-react-native/icons/check';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import type {Recorder} from '../../../audio/Recorder';
import {Icon, type IconComponent} from '../../../components/atoms/Icon';
import {Column, Row} from '../../../components/atoms/Layout';
import {ProgressRing} from '../../../components/atoms/ProgressRing';
import {Text} from '../../../components/atoms/Text';
import {PlayButton} from '../../../components/molecules/PlayButton';
import {RecorderNotice} from '../../../components/molecules/RecorderNotice';
import {useFileUri} from '../../../hooks/useFileUri';
import {useWindowClass} from '../../../hooks/useWindowClass';
import type {LocalResponse} from '../../../store/localAttempt';
import {formatTimer} from '../../../utils/formatDuration';
import {canRecordAgain} from '../navigationRules';
import {useRunner} from '../RunnerContext';

const RING_SIZE = 132;
const COMPACT_RING_SIZE = 72;

export function ListeningStatus(): ReactElement {
  const {t} = useTranslation('tests');
  return (
    <Status icon={Volume2} fraction={0} title={t('speaking.listen')}>
      <Text variant="caption" color="textSecondary" align="center">
        {t('speaking.listenHint')}
      </Text>
    </Status>
  );
}

export function RecordedStatus({
  recorder,
  response,
}: {
  recorder: Recorder;
  response: LocalResponse;
}): ReactElement {
  const {t} = useTranslation('tests');
  const {session} = useRunner();
  const {recording} = response;
  const uri = useFileUri(recording?.path);
  return (
    <>
      {canRecordAgain(session, response) && <RecorderNotice recorder={recorder} />}
      <Status icon={Check} fraction={1} title={t('speaking.recorded')}>
        {recording && session.mode === 'practice' && (
          <PlayButton
            uri={uri}
            label={t('speaking.playAnswer')}
            text={formatTimer(recording.durationMs / 1000)}
          />
        )}
      </Status>
    </>
  );
}

interface StatusProps {
  icon: IconComponent;
  fraction: number;
  title: string;
  children: ReactNode;
}

function Status({icon, fraction, title, children}: StatusProps) {
  const {isShort} = useWindowClass();
  const size = isShort ? COMPACT_RING_SIZE : RING_SIZE;
  const Layout = isShort ? Row : Column;
  return (
    <Layout gap="md" align="center" justify="center" style={styles.status}>
      <ProgressRing fraction={fraction} size={size} strokeWidth={size / 16}>
        <Icon icon={icon} size={size * 0.4} color="accentText" />
      </ProgressRing>
      <Column gap="xs" align="center" style={styles.text}>
        <Text aria-live="polite" variant="heading" align="center">
          {title}
        </Text>
        {children}
      </Column>
    </Layout>
  );
}

const styles = StyleSheet.create({status: {flexGrow: 1}, text: {flexShrink: 1}});
