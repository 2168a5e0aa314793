// A stand-in for expo-file-system that refuses what the native classes refuse, and can fail at a chosen write.
export const disk = {
  files: new Map(),
  /** Changes that may still be made; after them every change throws, as on a full disk or in a killed app. */
  changesLeft: Infinity,
  reset() {
    this.files.clear();
    this.changesLeft = Infinity;
  },
};

function change() {
  if (disk.changesLeft-- <= 0) throw new Error('No space left on device');
}

class Entry {
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join('/');
  }
  get name() {
    return this.uri.split('/').pop();
  }
}

export class File extends Entry {
  get exists() {
    return disk.files.has(this.uri);
  }
  get size() {
    return disk.files.get(this.uri)?.length ?? 0;
  }
  create({ overwrite } = {}) {
    if (this.exists && !overwrite) throw new Error('File already exists');
    change();
    disk.files.set(this.uri, new Uint8Array());
  }
  write(content, { encoding } = {}) {
    const bytes = new Uint8Array(Buffer.from(content, encoding));
    if (disk.changesLeft === 0) disk.files.set(this.uri, bytes.slice(0, bytes.length >> 1));
    change();
    disk.files.set(this.uri, bytes);
  }
  async bytes() {
    return this.bytesSync();
  }
  async base64() {
    return Buffer.from(this.bytesSync()).toString('base64');
  }
  bytesSync() {
    if (!this.exists) throw new Error('No such file');
    return disk.files.get(this.uri).slice();
  }
  async move(destination) {
    if (destination.exists) throw new Error('Destination already exists');
    change();
    disk.files.set(destination.uri, disk.files.get(this.uri));
    disk.files.delete(this.uri);
    this.uri = destination.uri;
  }
  delete() {
    if (!this.exists) throw new Error('Path does not exist');
    change();
    disk.files.delete(this.uri);
  }
}

export class Directory extends Entry {
  static pickDirectoryAsync = async () => new Directory('content://stick');

  get inside() {
    return [...disk.files.keys()].filter((uri) => uri.startsWith(`${this.uri}/`));
  }
  get exists() {
    return this.inside.length > 0;
  }
  list() {
    const names = new Set(this.inside.map((uri) => uri.slice(this.uri.length + 1).split('/')[0]));
    return [...names].map((name) => (new File(this, name).exists ? new File(this, name) : new Directory(this, name)));
  }
  createFile(name) {
    const file = new File(this, name);
    file.create();
    return file;
  }
  delete() {
    if (!this.exists) throw new Error('Path does not exist');
    for (const uri of this.inside) new File(uri).delete();
  }
}

export const Paths = { document: new Directory('file:///documents'), cache: new Directory('file:///cache') };
