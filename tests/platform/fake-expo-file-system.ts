/** Stands in for expo-file-system. `files` maps a URI to its text, or to the error of reading it. */
export const files = new Map();

export const Paths = { cache: "file:///cache", document: "file:///files" };

export class File {
  uri;

  constructor(...segments) {
    this.uri = segments.join("/");
  }

  get exists() {
    return files.has(this.uri);
  }

  get size() {
    return files.get(this.uri).length;
  }

  async text() {
    const content = files.get(this.uri);
    if (content instanceof Error) throw content;
    return content;
  }

  write(text) {
    files.set(this.uri, text);
  }
}
