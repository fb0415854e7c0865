// Hermes lacks Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';
import { createInstance, type i18n as I18nInstance, type TFunction } from 'i18next';
import type { Language } from '../domain/settings';
import { en, type Catalogue } from './en';
import { ja } from './ja';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Catalogue };
  }
}

function createI18nInstance(language: Language, catalogue: Catalogue): I18nInstance {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: { [language]: { translation: catalogue } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return instance;
}

/** One instance per language, because a letter or report can differ from the app's language. */
export const I18N_INSTANCES: Record<Language, I18nInstance> = {
  en: createI18nInstance('en', en),
  ja: createI18nInstance('ja', ja),
};

export function getTranslator(language: Language): TFunction {
  return I18N_INSTANCES[language].t;
}

/** True if `text` has kana, kanji or full-width punctuation. */
export function containsJapanese(text: string): boolean {
  return /[\u3000-\u30ff\u3400-\u9fff\uff00-\uffef]/.test(text);
}
