import ArrowRight from 'lucide-react-native/icons/arrow-right';
import {useRef, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';

import {Button} from '../../components/atoms/Button';
import {Column} from '../../components/atoms/Layout';
import {Text} from '../../components/atoms/Text';
import {StatusPill} from '../../components/molecules/StatusPill';
import {InterviewLoader} from '../../components/templates/InterviewLoader';
import {StackScreen} from '../../components/templates/StackScreen';
import type {InterviewAttempt} from '../../hooks/useInterviewExchanges';
import {useReducedMotion} from '../../hooks/useReducedMotion';
import type {RootScreenProps} from '../../navigation/types';
import {spacing} from '../../theme/metrics';
import {AnswerControls} from './components/AnswerControls';
import {ExchangeView} from './components/ExchangeView';
import {InterviewerBubble} from './components/InterviewerBubble';
import {useConversation, type Conversation} from './hooks/useConversation';

export function MockInterviewScreen({route}: RootScreenProps<'MockInterview'>): ReactElement {
  return <InterviewLoader attemptId={route.params.attemptId} Content={ConversationView} />;
}

function ConversationView({attempt, item}: InterviewAttempt) {
  const {t} = useTranslation('interviews');
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const conversation = useConversation({attempt, item});
  const {exchanges, questionIndex, turn, showQuestion} = conversation;
  const speaker = t(`interviewer.${item.interviewType ?? 'job'}`);
  const count = exchanges.length;
  const number = Math.min(questionIndex + 1, count);
  const scrollToEnd = () => scrollRef.current?.scrollToEnd({animated: !isMotionReduced});
  return (
    <StackScreen
      title={item.title}
      backIcon="close"
      backLabel={t('mock.leave')}
      actions={
        <StatusPill
          role="status"
          label={`${number} / ${count}`}
          aria-label={t('questionPosition', {number, count})}
        />
      }
      progress={(questionIndex + 1) / (count + 1)}
      body="bare"
      footer={<ConversationFooter attempt={attempt} item={item} conversation={conversation} />}
    >
      <ScrollView
        ref={scrollRef}
        contentContainerStyle={styles.messages}
        onLayout={scrollToEnd}
        onContentSizeChange={scrollToEnd}
      >
        <Text variant="caption" color="textSecondary" align="center">
          {t('mock.hint')}
        </Text>
        {exchanges.slice(0, questionIndex + 1).map((exchange, index) => (
          <ExchangeView
            key={exchange.question.id}
            attemptId={attempt.id}
            exchange={exchange}
            speaker={speaker}
            turn={index === questionIndex ? turn : undefined}
            onSkip={() => showQuestion(index + 1)}
          />
        ))}
        {turn === undefined && <InterviewerBubble speaker={speaker} text={t('mock.closing')} />}
      </ScrollView>
    </StackScreen>
  );
}

function ConversationFooter({
  attempt,
  item,
  conversation,
}: InterviewAttempt & {conversation: Conversation}) {
  const {t} = useTranslation('interviews');
  const {exchanges, questionIndex, turn, showQuestion, submitInterview} = conversation;
  const question = exchanges[questionIndex]?.question;
  if (question === undefined) {
    return exchanges.some(({answers}) => answers.length > 0) ? (
      <Button label={t('mock.seeReport')} onPress={submitInterview} />
    ) : (
      <Button label={t('intro.startAgain')} onPress={() => showQuestion(0)} />
    );
  }
  if (turn?.kind === 'answer') {
    return (
      <AnswerControls
        key={`${question.id}/${turn.followUpIndex}`}
        attemptId={attempt.id}
        question={question}
        followUpIndex={turn.followUpIndex}
        media={item.media}
      />
    );
  }
  return (
    <Column gap="md" style={styles.waiting}>
      <Text variant="caption" color="textSecondary" align="center">
        {t('mock.waiting')}
      </Text>
      <Button
        variant="secondary"
        label={t('mock.continue')}
        trailingIcon={ArrowRight}
        onPress={() => showQuestion(questionIndex + 1)}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  messages: {gap: spacing.md, padding: spacing.gutter, paddingTop: spacing.sm},
  waiting: {paddingTop: 6},
});
