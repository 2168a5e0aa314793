import { createStore, del, get, promisifyRequest, set } from 'idb-keyval';

const store = createStore('photo-embroidery', 'files');
const objectUrls = new Map<string, string>();

function pathsUnder(folder: string): IDBKeyRange {
  return IDBKeyRange.bound(`${folder}/`, `${folder}/\uffff`);
}

export async function writeNewFile(path: string, bytes: Uint8Array): Promise<void> {
  await set(path, bytes, store);
}

export async function readFile(path: string): Promise<Uint8Array<ArrayBuffer>> {
  const bytes = await get<Uint8Array<ArrayBuffer>>(path, store);
  if (!bytes) throw new Error(`There is no file ${path}`);
  return bytes;
}

export async function listFolder(path: string): Promise<string[]> {
  const paths = await store('readonly', (files) => promisifyRequest(files.getAllKeys(pathsUnder(path))));
  return [
    ...new Set(
      paths.map(
        (key) =>
          String(key)
            .slice(path.length + 1)
            .split('/')[0],
      ),
    ),
  ];
}

export async function deleteFile(path: string): Promise<void> {
  objectUrls.delete(path);
  await del(path, store);
}

export async function deleteFolder(path: string): Promise<void> {
  await store('readwrite', (files) => {
    files.delete(pathsUnder(path));
    return promisifyRequest(files.transaction);
  });
}

export async function fileUri(path: string): Promise<string> {
  const url = objectUrls.get(path) ?? URL.createObjectURL(new Blob([await readFile(path)]));
  objectUrls.set(path, url);
  return url;
}
