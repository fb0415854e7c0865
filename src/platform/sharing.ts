import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { A4_SIZE_POINTS, PAGE_MARGINS_MM } from '../domain/report/page';
import type { Sharing } from '../services/types';

const SHARED_DIRECTORY_NAME = 'Shared';
/** Where expo-print writes its output. */
const PRINT_DIRECTORY_NAME = 'Print';
const POINTS_PER_MM = 72 / 25.4;

function getSharedFile(fileName: string): File {
  const directory = new Directory(Paths.cache, SHARED_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  return new File(directory, fileName);
}

export const sharing: Sharing = {
  async shareTextFile({ name, mimeType, text }) {
    const file = getSharedFile(name);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },

  async sharePdf(fileName, html) {
    const { uri } = await printToFileAsync({
      html,
      ...A4_SIZE_POINTS,
      // iOS only; Android reads the same margins from the document's @page rule.
      margins: {
        top: PAGE_MARGINS_MM.top * POINTS_PER_MM,
        right: PAGE_MARGINS_MM.right * POINTS_PER_MM,
        bottom: PAGE_MARGINS_MM.bottom * POINTS_PER_MM,
        left: PAGE_MARGINS_MM.left * POINTS_PER_MM,
      },
      // Android only; its web view otherwise applies the system's text size to the page.
      textZoom: 100,
    });
    const file = getSharedFile(fileName);
    await new File(uri).move(file, { overwrite: true });
    await shareAsync(file.uri, { mimeType: 'application/pdf' });
  },

  async deleteSharedFiles() {
    for (const directoryName of [SHARED_DIRECTORY_NAME, PRINT_DIRECTORY_NAME]) {
      const directory = new Directory(Paths.cache, directoryName);
      if (directory.exists) directory.delete();
    }
  },
};
