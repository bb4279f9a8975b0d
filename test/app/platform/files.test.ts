import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import { files } from '@/platform/adapters/files';

const mockDisk = new Map();

jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-blob-util', () => {
  const under = path => [...mockDisk.keys()].filter(at => at.startsWith(path));
  return {
    config: jest.fn(),
    android: { actionViewIntent: jest.fn() },
    ios: { openDocument: jest.fn() },
    fs: {
      dirs: { CacheDir: '/cache' },
      exists: async path => under(path).length > 0,
      readFile: async path => mockDisk.get(path),
      unlink: async path => under(path).forEach(at => mockDisk.delete(at)),
    },
  };
});

const REPORT = {
  url: 'https://company.example/reports/stock',
  token: 'secret',
  name: 'Stock report.pdf',
  type: 'application/pdf',
};
const SAVED = { path: '/cache/downloads/Stock report.pdf', type: REPORT.type };

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers();
  mockDisk.clear();
});

/** Like the library, it saves any reply as the file, whatever its status. */
function startDownload() {
  const server = {};
  const task = new Promise((resolve, reject) => {
    server.drop = reject;
    server.reply = (status, headers, body) => {
      mockDisk.set(server.path, body);
      resolve({ info: () => ({ status, headers }) });
    };
  });
  task.progress = listener => (server.sendMore = listener);
  task.cancel = () => server.drop(new Error('canceled'));
  BlobUtil.config.mockImplementation(({ path }) => ({
    fetch(_method, _url, headers) {
      Object.assign(server, { path, headers });
      mockDisk.set(path, '');
      return task;
    },
  }));
  return { server, result: files.download(REPORT) };
}

test('a download carries the token', () => {
  const { server } = startDownload();

  expect(server.headers).toEqual({ Authorization: 'Bearer secret' });
});

test.each(['Content-Type', 'content-type'])(
  'a reply whose %s is the wanted one is kept in the cache',
  async header => {
    const { server, result } = startDownload();

    server.reply(200, { [header]: 'application/pdf' }, '%PDF');

    expect(await result).toEqual({ file: SAVED });
    expect(mockDisk.get(SAVED.path)).toBe('%PDF');
  },
);

test.each([401, 422, 500])(
  'a %i comes back with its body, and leaves no file',
  async status => {
    const { server, result } = startDownload();

    server.reply(
      status,
      { 'content-type': 'application/json' },
      '{"code":"no"}',
    );

    expect(await result).toEqual({ status, body: { code: 'no' } });
    expect(mockDisk.size).toBe(0);
  },
);

test('a Wi-Fi sign-in page is not taken for the file', async () => {
  const { server, result } = startDownload();

  server.reply(200, { 'Content-Type': 'text/html' }, '<html>');

  expect(await result).toEqual({ status: 200, body: null });
});

test('a dropped connection rejects, and leaves no half of a file', async () => {
  const { server, result } = startDownload();

  server.drop(new Error('Download interrupted.'));

  await expect(result).rejects.toThrow('interrupted');
  expect(mockDisk.size).toBe(0);
});

test('a download that is silent for 30 seconds is given up', async () => {
  const { result } = startDownload();

  jest.advanceTimersByTime(30_000);

  await expect(result).rejects.toThrow('canceled');
});

test('a slow download goes on while data arrives', async () => {
  const { server, result } = startDownload();

  jest.advanceTimersByTime(25_000);
  server.sendMore();
  jest.advanceTimersByTime(25_000);
  server.reply(200, { 'Content-Type': 'application/pdf' }, '%PDF');

  expect(await result).toEqual({ file: SAVED });
});

test('iOS opens a file in its preview', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  await files.open(SAVED);

  expect(BlobUtil.ios.openDocument).toHaveBeenCalledWith(SAVED.path);
});

test('Android opens a file in the viewer for its type', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await files.open(SAVED);

  expect(BlobUtil.android.actionViewIntent).toHaveBeenCalledWith(
    SAVED.path,
    'application/pdf',
  );
});

test('with no viewer installed, the file is offered for sharing', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  BlobUtil.android.actionViewIntent.mockRejectedValue({ code: 'ENOAPP' });

  await files.open(SAVED);

  expect(Share.open.mock.lastCall[0]).toMatchObject({
    url: 'file:///cache/downloads/Stock%20report.pdf',
    type: 'application/pdf',
  });
});

test('closing the share sheet is no failure', async () => {
  Share.open.mockImplementation(async ({ failOnCancel = true }) => {
    if (failOnCancel) {
      throw new Error('User did not share');
    }
  });

  await expect(files.share(SAVED)).resolves.toBeUndefined();
});

test('removing every download leaves the rest of the cache', async () => {
  mockDisk.set(SAVED.path, '%PDF').set('/cache/fonts', '');

  await files.removeAll();

  expect([...mockDisk.keys()]).toEqual(['/cache/fonts']);
});
