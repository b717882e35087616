import type {Schemas} from '../api/types';

type RecordingTask = {
  kind: 'question' | 'followUp' | 'readAloud';
  text: string;
  audio: Schemas['Track'] | null;
};

type TaskSelection = {referenceText?: string; followUpIndex?: number};

/** Returns the text that the learner answers or reads, with its recording if there is one. */
export function getRecordingTask(
  question: Schemas['QuestionView'],
  {referenceText, followUpIndex}: TaskSelection,
): RecordingTask {
  if (referenceText) {
    return {
      kind: 'readAloud',
      text: referenceText,
      audio: referenceText === question.sampleAnswer ? question.sampleAudio : null,
    };
  }
  const criterion =
    followUpIndex === undefined ? undefined : question.rubricCriteria[followUpIndex];
  if (criterion) {
    return {kind: 'followUp', text: criterion.followUp, audio: criterion.followUpAudio};
  }
  return question.referenceText
    ? {
        kind: 'readAloud',
        text: question.referenceText,
        audio: question.audio ?? question.sampleAudio,
      }
    : {kind: 'question', text: question.prompt, audio: question.audio};
}
