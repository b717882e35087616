import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Calculator from 'lucide-react-native/icons/calculator';
import Highlighter from 'lucide-react-native/icons/highlighter';
import Mic from 'lucide-react-native/icons/mic';
import Timer from 'lucide-react-native/icons/timer';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../../components/atoms/Button';
import {Card} from '../../../components/atoms/Card';
import {Icon} from '../../../components/atoms/Icon';
import {Column, Row} from '../../../components/atoms/Layout';
import {SectionTile} from '../../../components/atoms/SectionTile';
import {Text} from '../../../components/atoms/Text';
import {Notice} from '../../../components/molecules/Notice';
import {StackScreen} from '../../../components/templates/StackScreen';
import {useCountdown} from '../../../hooks/useCountdown';
import {useAppDispatch} from '../../../store/hooks';
import {startSection} from '../../../store/runnerSlice';
import {createStyles} from '../../../theme/createStyles';
import {formatDuration, formatTimer} from '../../../utils/formatDuration';
import {formatSectionSize, formatSectionTitle} from '../../../utils/formatSection';
import {joinDetails} from '../../../utils/joinDetails';
import {canNavigateFreely} from '../navigationRules';
import {useRunner} from '../RunnerContext';

const TILE_SIZE = 72;

export function SectionInstructions(): ReactElement {
  const {t} = useTranslation('tests', {keyPrefix: 'runner.instructions'});
  const {attemptId, item, section, session} = useRunner();
  const dispatch = useAppDispatch();
  const styles = useStyles();
  const previousSection = item.sections[session.sectionIndex - 1];
  const position = {number: session.sectionIndex + 1, total: item.sections.length};
  return (
    <StackScreen
      backIcon="close"
      title={position.total > 1 ? t('position', position) : item.title}
      footer={
        <>
          {session.deadline !== null && <StartCountdown deadline={session.deadline} />}
          <Button
            label={t('start')}
            onPress={() => dispatch(startSection({attemptId, now: Date.now()}))}
          />
        </>
      }
    >
      {session.hasTimedOut && previousSection && (
        <Notice
          tone="warning"
          icon={Timer}
          message={t('timedOut', {section: formatSectionTitle(previousSection)})}
        />
      )}
      <Column gap="xl" justify="center" style={styles.content}>
        <Column gap="sm" align="center">
          <SectionTile section={section.section} size={TILE_SIZE} />
          <Text role="heading" variant="title" align="center">
            {formatSectionTitle(section)}
          </Text>
          <Text variant="labelSmall" color="textSecondary">
            {joinDetails(
              formatSectionSize(section),
              section.durationSeconds !== null && formatDuration(section.durationSeconds),
            )}
          </Text>
          {section.instructions !== '' && (
            <Text align="center">
              {session.mode === 'mock'
                ? section.instructions
                : t('inExam', {instructions: section.instructions})}
            </Text>
          )}
        </Column>
        <SectionRules />
      </Column>
    </StackScreen>
  );
}

function SectionRules() {
  const {t} = useTranslation('tests', {keyPrefix: 'runner.rules'});
  const runner = useRunner();
  const {section, session} = runner;
  const questions = section.parts.flatMap(part => part.questions);
  const navigationRule = canNavigateFreely(runner)
    ? {icon: ArrowLeftRight, text: t('freeNavigation')}
    : {icon: ArrowRight, text: t('forwardOnly')};
  const rules = [
    section.durationSeconds !== null && {icon: Timer, text: t(`timer.${session.mode}`)},
    section.section === 'listening' && {icon: Volume2, text: t(`audio.${session.mode}`)},
    section.parts.some(part => part.passage) && {
      icon: Highlighter,
      text: t(`passage.${session.mode}`),
    },
    questions.some(({type}) => type === 'speaking') && {
      icon: Mic,
      text: t(`speaking.${session.mode}`),
    },
    section.section === 'quant' && {icon: Calculator, text: t('calculator')},
    questions.length > 1 && navigationRule,
  ].filter(rule => rule !== false);
  return (
    rules.length > 0 && (
      <Card gap="md">
        {rules.map(({icon, text}) => (
          <Row key={text} gap="md" align="flex-start">
            <Icon icon={icon} color="textSecondary" />
            <Column flex={1}>
              <Text variant="labelSmall" weight="regular">
                {text}
              </Text>
            </Column>
          </Row>
        ))}
      </Card>
    )
  );
}

function StartCountdown({deadline}: {deadline: number}) {
  const {t} = useTranslation('tests');
  const time = formatTimer(useCountdown(deadline));
  return (
    <Text role="timer" variant="caption" color="textSecondary" align="center">
      {t('runner.instructions.startsIn', {time})}
    </Text>
  );
}

const useStyles = createStyles(({spacing}) => ({
  content: {flexGrow: 1, paddingBottom: spacing.lg},
}));
