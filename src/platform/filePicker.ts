import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import type { PickedFile } from '../services/types';

export async function pickFile(): Promise<PickedFile | null> {
  // No MIME filter: mail and chat apps often save a .json file as application/octet-stream.
  const { result: file } = await File.pickFileAsync({ mimeTypes: '*/*' });
  if (!file) return null;
  return {
    sizeBytes: file.size,
    readBytes: () => file.bytes(),
    deleteTemporaryCopy: async () => {
      // iOS picks a copy inside the app's container. Android returns the user's own file.
      if (Platform.OS === 'ios') file.delete();
    },
  };
}
