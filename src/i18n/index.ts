import {createInstance} from 'i18next';
import {initReactI18next} from 'react-i18next';

import {account} from './en/account';
import {audio} from './en/audio';
import {auth} from './en/auth';
import {common} from './en/common';
import {editor} from './en/editor';
import {errors} from './en/errors';
import {feedback} from './en/feedback';
import {interviews} from './en/interviews';
import {media} from './en/media';
import {offline} from './en/offline';
import {progress} from './en/progress';
import {taskTypes} from './en/taskTypes';
import {tests} from './en/tests';
import {words} from './en/words';

const en = {
  account,
  audio,
  auth,
  common,
  editor,
  errors,
  feedback,
  interviews,
  media,
  offline,
  progress,
  taskTypes,
  tests,
  words,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export const i18n = createInstance();

// Hermes has no Intl.PluralRules. i18next then selects `_one` for 1 and `_other` otherwise, which
// is exact for English; a second interface language needs the intl-pluralrules polyfill.
void i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  defaultNS: 'common',
  resources: {en},
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would show entities.
  interpolation: {escapeValue: false},
});
