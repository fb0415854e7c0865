import { composeAsync, isAvailableAsync } from 'expo-mail-composer';
import type { Mail } from '../services/types';

export const mail: Mail = {
  isAvailable: isAvailableAsync,
  async composeMessage({ subject, body }) {
    // The result is discarded because Android always reports `sent`.
    await composeAsync({ recipients: [], subject, body, isHtml: false });
  },
};
