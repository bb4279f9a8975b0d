import { Platform } from 'react-native';
import BlobUtil, { type FetchBlobResponse } from 'react-native-blob-util';
import Share from 'react-native-share';
import type { Download, DownloadResult, Files, SavedFile } from '../types';

const { fs } = BlobUtil;
const FOLDER = `${fs.dirs.CacheDir}/downloads`;
const STALLED_AFTER_MILLISECONDS = 30_000;

/** A slow download may take as long as it needs. A silent one is ended here, as Android never would. */
function fetchTo(
  path: string,
  { url, token }: Download,
): Promise<FetchBlobResponse> {
  const task = BlobUtil.config({ path }).fetch('GET', url, {
    Authorization: `Bearer ${token}`,
  });
  const cancelLater = (): ReturnType<typeof setTimeout> =>
    setTimeout(() => task.cancel(), STALLED_AFTER_MILLISECONDS);
  let timer = cancelLater();
  task.progress(() => {
    clearTimeout(timer);
    timer = cancelLater();
  });
  return task.finally(() => clearTimeout(timer));
}

function contentTypeOf(headers: Record<string, string>): string {
  const header = Object.entries(headers).find(
    ([name]) => name.toLowerCase() === 'content-type',
  );
  return header?.[1] ?? '';
}

async function remove(path: string): Promise<void> {
  if (await fs.exists(path)) {
    await fs.unlink(path);
  }
}

async function download(wanted: Download): Promise<DownloadResult> {
  const path = `${FOLDER}/${wanted.name}`;
  const reply = await fetchTo(path, wanted).catch(async error => {
    await remove(path);
    throw error;
  });
  const { status, headers } = reply.info();
  if (status === 200 && contentTypeOf(headers).startsWith(wanted.type)) {
    return { file: { path, type: wanted.type } };
  }
  // The library has saved the refusal, or a Wi-Fi sign-in page, as the file.
  const body: unknown = await fs
    .readFile(path, 'utf8')
    .then(JSON.parse)
    .catch(() => null);
  await remove(path);
  return { status, body };
}

async function share({ path, type }: SavedFile): Promise<void> {
  await Share.open({
    url: `file://${encodeURI(path)}`,
    type,
    failOnCancel: false,
  });
}

async function open(file: SavedFile): Promise<void> {
  try {
    await (Platform.OS === 'ios'
      ? BlobUtil.ios.openDocument(file.path)
      : BlobUtil.android.actionViewIntent(file.path, file.type));
  } catch {
    // With no viewer for it on the phone, the file can still be sent elsewhere.
    await share(file);
  }
}

export const files: Files = {
  download,
  open,
  share,
  removeAll: () => remove(FOLDER),
};
