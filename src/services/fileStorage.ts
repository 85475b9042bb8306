import { Directory, File, Paths } from 'expo-file-system';

/** One flat directory of app storage. Read methods return null for a missing file. */
export interface FileStorage {
  /** Moves the temporary file at `sourceUri` into the directory, replacing `fileName`. */
  importFile(sourceUri: string, fileName: string): Promise<void>;
  /** Returns a URI that an image component can load. It is valid for this launch only. */
  resolveUri(fileName: string): string;
  readBytes(fileName: string): Promise<Uint8Array | null>;
  readBase64(fileName: string): Promise<string | null>;
  listFileNames(): Promise<string[]>;
  deleteFile(fileName: string): Promise<void>;
}

export function createFileStorage(root: 'document' | 'cache', directoryName: string): FileStorage {
  const getDirectory = (): Directory => new Directory(Paths[root], directoryName);
  const getFile = (fileName: string): File => new File(getDirectory(), fileName);

  return {
    async importFile(sourceUri, fileName) {
      getDirectory().create({ idempotent: true });
      await new File(sourceUri).move(getFile(fileName), { overwrite: true });
    },

    resolveUri: (fileName) => getFile(fileName).uri,

    async readBytes(fileName) {
      const file = getFile(fileName);
      return file.exists ? file.bytes() : null;
    },

    async readBase64(fileName) {
      const file = getFile(fileName);
      return file.exists ? file.base64() : null;
    },

    async listFileNames() {
      const directory = getDirectory();
      return directory.exists ? directory.list().map((entry) => entry.name) : [];
    },

    async deleteFile(fileName) {
      const file = getFile(fileName);
      if (file.exists) file.delete();
    },
  };
}

export async function deleteCacheDirectories(directoryNames: string[]): Promise<void> {
  for (const directoryName of directoryNames) {
    const directory = new Directory(Paths.cache, directoryName);
    if (directory.exists) directory.delete();
  }
}
