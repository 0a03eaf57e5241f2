// An in-memory expo-file-system that fails where the native module fails.

export const textsByUri = new Map();
export const directoryUris = new Set();

export const Paths = { cache: { uri: 'file:///cache' } };

function joinUri(parts) {
  return parts.map((part) => part.uri ?? part).join('/');
}

function assertParentExists(uri) {
  const parentUri = uri.slice(0, uri.lastIndexOf('/'));
  if (!directoryUris.has(parentUri)) throw new Error(`Directory ${parentUri} does not exist`);
}

export class Directory {
  constructor(...parts) {
    this.uri = joinUri(parts);
  }

  get exists() {
    return directoryUris.has(this.uri);
  }

  create({ idempotent } = {}) {
    if (this.exists && !idempotent) throw new Error(`Directory ${this.uri} already exists`);
    directoryUris.add(this.uri);
  }

  delete() {
    if (!directoryUris.delete(this.uri)) throw new Error(`Directory ${this.uri} does not exist`);
    for (const uri of textsByUri.keys()) {
      if (uri.startsWith(`${this.uri}/`)) textsByUri.delete(uri);
    }
  }
}

export class File {
  constructor(...parts) {
    this.uri = joinUri(parts);
  }

  get size() {
    return Buffer.byteLength(textsByUri.get(this.uri));
  }

  async text() {
    return textsByUri.get(this.uri);
  }

  write(text) {
    assertParentExists(this.uri);
    textsByUri.set(this.uri, text);
  }

  delete() {
    if (!textsByUri.delete(this.uri)) throw new Error(`File ${this.uri} does not exist`);
  }

  async move(destination, { overwrite } = {}) {
    const text = await this.text();
    if (textsByUri.has(destination.uri) && !overwrite) {
      throw new Error(`File ${destination.uri} already exists`);
    }
    destination.write(text);
    this.delete();
  }
}
