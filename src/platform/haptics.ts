import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import type { Haptics } from '../services/types';

export const haptics: Haptics = {
  playStartFeedback: () => impactAsync(ImpactFeedbackStyle.Light),
  playStopFeedback: () => impactAsync(ImpactFeedbackStyle.Medium),
};
