import {catalogueText} from './catalogue';
import {introText} from './intro';
import {questionsText} from './questions';
import {resultsText} from './results';
import {runnerText} from './runner';

export const tests = {
  ...catalogueText,
  ...introText,
  ...runnerText,
  ...questionsText,
  ...resultsText,
} as const;
