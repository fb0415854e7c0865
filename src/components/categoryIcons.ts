import type { Category } from '../domain/noiseEvent';
import type { IconName } from './Icon';

export const CATEGORY_ICONS: Record<Category, IconName> = {
  footsteps: 'footsteps-outline',
  bass: 'musical-notes-outline',
  voices: 'chatbubbles-outline',
  impact: 'hammer-outline',
  other: 'ellipsis-horizontal',
};
