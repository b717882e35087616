import {type ReactElement, useState} from 'react';
import {View} from 'react-native';

import type {Schemas} from '../../../api/types';
import {TrackErrorNotice} from '../../../components/molecules/TrackErrorNotice';
import {AudioPlayer} from '../../../components/organisms/AudioPlayer';
import {PassageTabs} from '../../../components/organisms/passage/PassageTabs';
import {findQuotedSentenceIds} from '../../../components/organisms/passage/passageText';
import {PassageView} from '../../../components/organisms/passage/PassageView';
import {ScreenBody} from '../../../components/templates/ScreenBody';
import {useTrackPlayback} from '../../../hooks/useTrackPlayback';
import {createStyles} from '../../../theme/createStyles';
import {spacing} from '../../../theme/metrics';
import type {ReviewPage} from '../reviewPages';
import {useParagraphScroll} from '../useParagraphScroll';
import {ReviewedQuestion} from './ReviewedQuestion';

interface ReviewPartProps {
  item: Schemas['ItemDetail'];
  result: Schemas['AttemptResult'];
  page: ReviewPage;
}

/** A reviewed question with the passage or recording in which its evidence can be found. */
export function ReviewPart({item, result, page}: ReviewPartProps): ReactElement {
  const styles = useStyles();
  const {part, question, review} = page;
  const track = question.type === 'speaking' ? part.audio : (question.audio ?? part.audio);
  const {playback, hasFailed, retry} = useTrackPlayback({
    track,
    media: item.media,
    source: {attemptId: result.id},
  });
  // The passage stays open only until the learner moves to another question.
  const [passageQuestionId, setPassageQuestionId] = useState<string | null>(null);
  const {scrollRef, saveParagraphOffset, scrollToParagraph} = useParagraphScroll();
  const paragraphs = part.passage?.paragraphs ?? [];

  function showParagraph(paragraphIndex: number) {
    scrollToParagraph(paragraphIndex);
    setPassageQuestionId(question.id);
  }

  const passage = part.passage && (
    <ScreenBody scrollRef={scrollRef} bottomClearance={spacing.lg}>
      <PassageView
        passage={part.passage}
        lexicon={item.lexicon}
        highlightedSentenceIds={review.solutions.flatMap(({evidence}) =>
          evidence ? findQuotedSentenceIds(paragraphs, evidence) : [],
        )}
        onParagraphLayout={saveParagraphOffset}
      />
    </ScreenBody>
  );
  return (
    <>
      {track && (
        <View style={styles.player}>
          {hasFailed ? (
            <TrackErrorNotice onRetry={retry} />
          ) : (
            <AudioPlayer playback={playback} track={track} />
          )}
        </View>
      )}
      <PassageTabs
        tab={passageQuestionId === question.id ? 'passage' : 'question'}
        onTabChange={tab => setPassageQuestionId(tab === 'passage' ? question.id : null)}
        passage={passage}
      >
        <ReviewedQuestion
          key={question.id}
          result={result}
          page={page}
          evidenceSources={{lines: track?.lines ?? [], playback, paragraphs, showParagraph}}
        />
      </PassageTabs>
    </>
  );
}

const useStyles = createStyles(() => ({
  player: {paddingHorizontal: spacing.gutter, paddingTop: spacing.xs, paddingBottom: spacing.sm},
}));
