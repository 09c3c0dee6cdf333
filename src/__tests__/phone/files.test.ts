import { appendFile, stat, unlink } from '@dr.pogodin/react-native-fs';
import { pick } from '@react-native-documents/picker';
import Share from 'react-native-share';
import { files } from '../../phone/files';
import { FileTooLargeError } from '../../services/files';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  appendFile: jest.fn(),
  stat: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  keepLocalCopy: async () => [
    { status: 'success', localUri: 'file:///app%20cache/import' },
  ],
  pick: jest.fn(),
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

beforeEach(() => {
  jest.clearAllMocks();
  jest
    .spyOn(globalThis, 'fetch')
    .mockImplementation(async url => new Response(`text of ${url}`));
  (pick as jest.Mock).mockResolvedValue([
    { uri: 'content://1', name: 'scores.csv', size: null },
  ]);
  (stat as jest.Mock).mockResolvedValue({ size: 100 });
});

test('reads a picked file from its local copy', async () => {
  expect(await files.pickTextFile(100)).toEqual({
    name: 'scores.csv',
    text: 'text of file:///app%20cache/import',
  });
});

test('an oversized file of unstated size is deleted unread', async () => {
  await expect(files.pickTextFile(99)).rejects.toThrow(FileTooLargeError);

  expect(fetch).not.toHaveBeenCalled();
  expect(unlink).toHaveBeenCalledWith('/app cache/import');
});

test('canceling the picker is not an error', async () => {
  jest.mocked(pick).mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await files.pickTextFile(100)).toBeNull();
});

test("a shared file's name cannot leave the cache directory or break its URL", async () => {
  await files.shareFile({
    name: '../WA 70m #1.csv',
    mimeType: 'text/csv',
    content: '',
    encoding: 'utf8',
  });

  expect(Share.open).toHaveBeenCalledWith(
    expect.objectContaining({ url: 'file:///cache/..-WA-70m-1.csv' }),
  );
});

test('a long file is written whole, in several chunks', async () => {
  const content = '김🏹,9\n'.repeat(20_000);

  await files.shareFile({
    name: 'arrows.csv',
    mimeType: 'text/csv',
    content,
    encoding: 'utf8',
  });

  const chunks = jest.mocked(appendFile).mock.calls.map(([, chunk]) => chunk);
  expect(chunks).toHaveLength(2);
  expect(chunks.join('')).toBe(content);
});
