import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import app from './en/app.json';
import auth from './en/auth.json';
import common from './en/common.json';
import editor from './en/editor.json';
import exams from './en/exams.json';
import home from './en/home.json';
import library from './en/library.json';
import paywall from './en/paywall.json';
import practice from './en/practice.json';
import question from './en/question.json';
import reports from './en/reports.json';
import review from './en/review.json';
import settings from './en/settings.json';
import tests from './en/tests.json';
import tutor from './en/tutor.json';

const englishResources = {
  app,
  auth,
  common,
  editor,
  exams,
  home,
  library,
  paywall,
  practice,
  question,
  reports,
  review,
  settings,
  tests,
  tutor,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof englishResources;
  }
}

void i18next.use(initReactI18next).init({
  lng: 'en',
  defaultNS: 'common',
  resources: { en: englishResources },
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would show entities to the learner.
  interpolation: { escapeValue: false },
});
