import { openURL } from 'expo-linking';

/** Does not call canOpenURL, which can be false for `tel:` on a working Android phone. */
export async function openDialer(phoneNumber: string): Promise<void> {
  await openURL(`tel:${phoneNumber}`);
}
