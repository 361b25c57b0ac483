/** The part of expo-file-system that the adapters use, over a set of file URIs. */
export const fileUris = new Set();
export const protectedUris = new Set();

class Entry {
  constructor(...segments) {
    this.uri = segments.map((segment) => segment.uri ?? segment).join('/');
  }

  getFileUris() {
    return [...fileUris].filter((uri) => uri === this.uri || uri.startsWith(`${this.uri}/`));
  }

  get exists() {
    return this.getFileUris().length > 0;
  }

  delete() {
    if (!this.exists || protectedUris.has(this.uri)) throw new Error(`Unable to delete ${this.uri}`);
    this.getFileUris().forEach((uri) => fileUris.delete(uri));
  }
}

export class File extends Entry {
  async move(destination) {
    this.delete();
    this.uri = destination.uri;
    fileUris.add(this.uri);
  }
}

export class Directory extends Entry {
  create() {
    // Directories exist implicitly through their files.
  }

  list() {
    const names = this.getFileUris().map((uri) => uri.slice(this.uri.length + 1).split('/')[0]);
    return [...new Set(names)].map((name) => new Entry(this, name));
  }
}

export const Paths = { cache: new Directory('file:///cache') };

export function resetFiles(uris = []) {
  fileUris.clear();
  protectedUris.clear();
  uris.forEach((uri) => fileUris.add(uri));
}
