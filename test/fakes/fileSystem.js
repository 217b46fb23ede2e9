// Stands in for expo-file-system: the calls that the app uses, on a map from URI to bytes.
const disk = {
  reset() {
    Object.assign(disk, { files: new Map(), free: 1e10, duringCopy: null });
  },
  under: (folder) =>
    [...disk.files.keys()].filter((uri) => uri.startsWith(`${folder}/`)),
};

class Entry {
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join("/");
  }
  get name() {
    return decodeURIComponent(this.uri.split("/").at(-1));
  }
}

class File extends Entry {
  get exists() {
    return disk.files.has(this.uri);
  }
  get size() {
    return disk.files.get(this.uri)?.length ?? 0;
  }
  async bytes() {
    if (!this.exists) throw new Error("No such file");
    return disk.files.get(this.uri);
  }
  open() {
    return {
      readBytes: async (length) => (await this.bytes()).subarray(0, length),
      close() {},
    };
  }
  async copy(target) {
    const bytes = await this.bytes();
    disk.files.set(target.uri, bytes.subarray(0, bytes.length / 2));
    await disk.duringCopy?.();
    disk.files.set(target.uri, bytes);
  }
  delete() {
    if (!disk.files.delete(this.uri)) throw new Error("No such file");
  }
}

class Directory extends Entry {
  get exists() {
    return disk.under(this.uri).length > 0;
  }
  create() {}
  list() {
    return disk.under(this.uri).map((uri) => new File(uri));
  }
}

const Paths = {
  document: "file:///documents",
  cache: "file:///caches",
  get availableDiskSpace() {
    return disk.free;
  },
};

module.exports = { Directory, disk, File, Paths };
