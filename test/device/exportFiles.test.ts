import { exists, unlink, writeFile } from 'react-native-fs';
import { exportFiles } from '../../src/device/exportFiles';

jest.mock('react-native-fs', () => ({
  CachesDirectoryPath: '/caches',
  exists: jest.fn(),
  mkdir: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));

beforeEach(() => jest.resetAllMocks());

test('writes UTF-8 under the caches directory and returns a file URI', async () => {
  expect(await exportFiles.writeFile('a.json', '"😀"')).toBe('file:///caches/export/a.json');
  expect(writeFile).toHaveBeenCalledWith('/caches/export/a.json', '"😀"', 'utf8');
});

test('removes the earlier export before writing', async () => {
  exists.mockResolvedValue(true);
  await exportFiles.writeFile('a.json', '{}');
  expect(unlink.mock.invocationCallOrder[0]).toBeLessThan(writeFile.mock.invocationCallOrder[0]);
});

test('removing succeeds when there is no export', async () => {
  exists.mockResolvedValue(false);
  unlink.mockRejectedValue(new Error('ENOENT'));
  await expect(exportFiles.removeFiles()).resolves.toBeUndefined();
});

test('a failed write rejects', async () => {
  writeFile.mockRejectedValue(new Error('ENOSPC'));
  await expect(exportFiles.writeFile('a.json', '{}')).rejects.toThrow('ENOSPC');
});
