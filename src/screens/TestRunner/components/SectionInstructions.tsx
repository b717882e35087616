import Timer from 'lucide-react-native/icons/timer';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../../components/atoms/Button';
import {Column} from '../../../components/atoms/Layout';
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
import {useRunner} from '../RunnerContext';
import {SectionRules} from './SectionRules';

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
