import type { Language } from '../model/cue';
import { common } from './strings/common';
import { history } from './strings/history';
import { home } from './strings/home';
import { information } from './strings/information';
import { notice } from './strings/notice';
import { onboarding } from './strings/onboarding';
import { report } from './strings/report';
import { settings } from './strings/settings';
import { sound } from './strings/sound';
import { walk } from './strings/walk';
import { watch } from './strings/watch';

function getNamespaces(language: Language) {
  return {
    common: common[language],
    history: history[language],
    home: home[language],
    information: information[language],
    notice: notice[language],
    onboarding: onboarding[language],
    report: report[language],
    settings: settings[language],
    sound: sound[language],
    walk: walk[language],
    watch: watch[language],
  };
}

export const resources = { en: getNamespaces('en'), ko: getNamespaces('ko') };

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof resources.en;
  }
}
