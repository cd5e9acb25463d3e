/** The phone's files, by uri. */
const files = new Map();

class Entry {
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join("/");
  }
  get name() {
    return this.uri.split("/").at(-1);
  }
}

class File extends Entry {
  get exists() {
    return files.has(this.uri);
  }
  create() {
    this.write(new Uint8Array());
  }
  write(content) {
    files.set(this.uri, content);
  }
  async bytes() {
    return files.get(this.uri);
  }
  async copy(target) {
    target.write(files.get(this.uri));
  }
  async move(target) {
    await this.copy(target);
    this.delete();
    this.uri = target.uri;
  }
  delete() {
    files.delete(this.uri);
  }
}

class Directory extends Entry {
  get exists() {
    return this.list().length > 0;
  }
  create() {}
  list() {
    return [...files.keys()].filter((uri) => uri.startsWith(`${this.uri}/`)).map((uri) => new File(uri));
  }
}

const Paths = { document: new Directory("file:///documents"), cache: new Directory("file:///cache") };

module.exports = { files, expoFileSystem: { File, Directory, Paths } };
