import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { pickFile } from '../filePicker';
import { sharing } from '../sharing';

// expo-file-system ships an in-memory mock, which jest-expo installs.
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function createCacheFile(directoryName: string, fileName: string): File {
  new Directory(Paths.cache, directoryName).create({ idempotent: true });
  const file = new File(Paths.cache, directoryName, fileName);
  file.write('content');
  return file;
}

function getLastSharedFile(): File {
  return new File(jest.mocked(shareAsync).mock.lastCall![0]);
}

beforeEach(() => {
  jest.mocked(printToFileAsync).mockImplementation(async () => ({
    uri: createCacheFile('Print', 'output.pdf').uri,
    numberOfPages: 1,
  }));
});

it('replaces an earlier shared file of the same name', async () => {
  await sharing.shareTextFile({
    name: 'letter.txt',
    mimeType: 'text/plain',
    text: 'First version',
  });
  await sharing.shareTextFile({ name: 'letter.txt', mimeType: 'text/plain', text: '第二版' });

  expect(await getLastSharedFile().text()).toBe('第二版');
});

it('prints A4 with a left margin of 30 mm', async () => {
  await sharing.sharePdf('record.pdf', '<p>Report</p>');

  expect(jest.mocked(printToFileAsync).mock.lastCall).toMatchObject([
    { html: '<p>Report</p>', width: 595, height: 842, margins: { left: expect.closeTo(85.04) } },
  ]);
});

it('shares the PDF under the given name', async () => {
  await sharing.sharePdf('record.pdf', '<p>Report</p>');

  expect(getLastSharedFile().name).toBe('record.pdf');
  expect(await getLastSharedFile().text()).toBe('content');
});

it.each(['Shared', 'Print'])(
  'deletes the files in the cache directory %s',
  async (directoryName) => {
    const file = createCacheFile(directoryName, 'old.txt');

    await sharing.deleteSharedFiles();

    expect(file.exists).toBe(false);
  },
);

it('deletes the picked copy on iOS and keeps the original on Android', async () => {
  const file = createCacheFile('Picked', 'backup.json');
  File.pickFileAsync = jest.fn().mockResolvedValue({ canceled: false, result: file });

  await (await pickFile())!.deleteTemporaryCopy();

  expect(file.exists).toBe(Platform.OS === 'android');
});

it('returns null when the picker is cancelled', async () => {
  File.pickFileAsync = jest.fn().mockResolvedValue({ canceled: true, result: null });

  expect(await pickFile()).toBeNull();
});
