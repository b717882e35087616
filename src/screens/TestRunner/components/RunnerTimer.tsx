import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Timer from 'lucide-react-native/icons/timer';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable} from 'react-native';

import {StatusPill} from '../../../components/molecules/StatusPill';
import {useCountdown} from '../../../hooks/useCountdown';
import {createStyles} from '../../../theme/createStyles';
import {formatTimer} from '../../../utils/formatDuration';
import {useRunner} from '../RunnerContext';

const SECTION_WARNING_SECONDS = 60;
const QUESTION_WARNING_SECONDS = 5;

/** Shows the section's timer, or the question's own if that ends sooner. */
export function RunnerTimer(): ReactElement | null {
  const {t} = useTranslation('tests', {keyPrefix: 'runner.timer'});
  const {session, isPaused, setIsPaused} = useRunner();
  const styles = useStyles();
  const {deadline: sectionDeadline, questionDeadline} = session;
  const isQuestionTimer =
    questionDeadline !== null && questionDeadline < (sectionDeadline ?? Infinity);
  const deadline = isQuestionTimer ? questionDeadline : sectionDeadline;
  const runningSeconds = useCountdown(isPaused ? null : deadline);
  if (deadline === null) {
    return null;
  }

  const seconds = isPaused ? Math.ceil((deadline - session.lastActiveAt) / 1000) : runningSeconds;
  const time = formatTimer(seconds);
  const tone =
    seconds <= (isQuestionTimer ? QUESTION_WARNING_SECONDS : SECTION_WARNING_SECONDS)
      ? 'warning'
      : undefined;
  if (session.mode === 'mock') {
    return (
      <StatusPill
        role="timer"
        aria-label={t(isQuestionTimer ? 'question' : 'section', {time})}
        icon={Timer}
        label={time}
        tone={tone}
      />
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={t(isPaused ? 'resume' : 'pause', {time})}
      onPress={() => setIsPaused(!isPaused)}
      style={({pressed}) => [styles.button, pressed && styles.pressed]}
    >
      <StatusPill icon={isPaused ? Play : Pause} label={time} tone={isPaused ? 'info' : tone} />
    </Pressable>
  );
}

const useStyles = createStyles(({opacities, sizes}) => ({
  button: {justifyContent: 'center', minHeight: sizes.touchTarget},
  pressed: {opacity: opacities.pressed},
}));
