import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Badge} from '../../../components/atoms/Badge';
import {Card} from '../../../components/atoms/Card';
import {IconButton} from '../../../components/atoms/IconButton';
import {Column, Row} from '../../../components/atoms/Layout';
import {Text} from '../../../components/atoms/Text';
import {FigureCard} from '../../../components/organisms/figure/FigureCard';
import {QuestionBodyContent} from '../../../components/organisms/question/QuestionBodyView';
import {QuestionPrompt} from '../../../components/organisms/question/QuestionPrompt';
import {createStyles} from '../../../theme/createStyles';
import {joinDetails} from '../../../utils/joinDetails';
import type {SpeakingTask} from '../hooks/useSpeakingTask';
import {canNavigateFreely} from '../navigationRules';
import {useRunner} from '../RunnerContext';
import type {PageProps} from './pageProps';

type SpeakingPromptProps = Omit<PageProps, 'pages'> & {task: SpeakingTask; isIdle: boolean};

export function SpeakingPrompt(props: SpeakingPromptProps): ReactElement {
  const {part, question} = props.page;
  const {notes} = useRunner().session;
  const styles = useStyles();
  return (
    <Card gap="sm" style={styles.card}>
      <Toolbar {...props} />
      {part.questions[0] === question && part.instructions !== '' && (
        <Text variant="labelSmall" weight="regular" color="textSecondary">
          {part.instructions}
        </Text>
      )}
      <QuestionPrompt question={question} />
      {question.body && <QuestionBodyContent body={question.body} />}
      {part.figure && <FigureCard figure={part.figure} />}
      {question.figure && <FigureCard figure={question.figure} />}
      {question.referenceText !== null && !props.task.isRepeatTask && (
        <Text variant="passage">{question.referenceText}</Text>
      )}
      {question.prepSec > 0 && notes !== '' && (
        <Card variant="muted" padding="md">
          <Text>{notes}</Text>
        </Card>
      )}
    </Card>
  );
}

function Toolbar({page: {part, question}, navigation, task, isIdle}: SpeakingPromptProps) {
  const {t} = useTranslation(['tests', 'taskTypes']);
  const runner = useRunner();
  const styles = useStyles();
  const taskLabel = t(`taskTypes:${question.taskType}`);
  const canReplayPrompt =
    runner.session.mode === 'practice' && question.audio !== null && !task.isRepeatTask;
  return (
    <Row style={styles.tools}>
      <Column flex={1}>
        <Badge
          tone="speaking"
          label={joinDetails(part.title !== taskLabel && part.title, taskLabel)}
        />
      </Column>
      {isIdle && canReplayPrompt && (
        <IconButton
          variant="ghost"
          icon={Volume2}
          label={t('speaking.playQuestion')}
          onPress={() => task.prompt.playback.playRange(0)}
        />
      )}
      {question.prepSec > 0 && (
        <IconButton
          variant="ghost"
          icon={NotebookPen}
          label={t('runner.notes.title')}
          onPress={() => navigation.setOverlay('notes')}
        />
      )}
      {isIdle && canNavigateFreely(runner) && (
        <IconButton
          variant="ghost"
          icon={LayoutGrid}
          label={t('runner.grid.title')}
          onPress={() => navigation.setOverlay('grid')}
        />
      )}
    </Row>
  );
}

const useStyles = createStyles(({sizes, spacing}) => ({
  card: {padding: spacing.lg + spacing.xs},
  tools: {
    minHeight: sizes.touchTarget,
    marginTop: -spacing.sm,
    marginRight: -spacing.md,
    marginBottom: -spacing.xs,
  },
}));
