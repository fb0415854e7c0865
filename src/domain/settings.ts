import type { Category } from './noiseEvent';

export const LANGUAGES = ['ja', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

export const APPEARANCES = ['automatic', 'light', 'dark'] as const;
export type Appearance = (typeof APPEARANCES)[number];

/** Stored outside the database, because the launch error screen needs them. */
export interface Preferences {
  language: Language;
  appearance: Appearance;
}

export interface Settings {
  defaultCategory: Category;
  notificationsOn: boolean;
}

export const DEFAULT_SETTINGS: Settings = { defaultCategory: 'other', notificationsOn: true };
