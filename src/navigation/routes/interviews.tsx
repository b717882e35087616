import {InterviewQuestionScreen} from '../../screens/InterviewQuestion/InterviewQuestionScreen';
import {InterviewReportScreen} from '../../screens/InterviewReport/InterviewReportScreen';
import {InterviewTutorialScreen} from '../../screens/InterviewTutorial/InterviewTutorialScreen';
import {MockInterviewScreen} from '../../screens/MockInterview/MockInterviewScreen';
import {Stack} from '../Stack';

export type InterviewsParamList = {
  /** A tutorial, or the introduction of a mock interview. */
  InterviewTutorial: {itemId: string};
  InterviewQuestion: {itemId: string; questionIndex: number};
  MockInterview: {attemptId: string};
  InterviewReport: {attemptId: string};
};

export const interviewsScreens = (
  <>
    <Stack.Screen name="InterviewTutorial" component={InterviewTutorialScreen} />
    <Stack.Screen name="InterviewQuestion" component={InterviewQuestionScreen} />
    <Stack.Screen name="MockInterview" component={MockInterviewScreen} />
    <Stack.Screen name="InterviewReport" component={InterviewReportScreen} />
  </>
);
