/** A `FileStorage` whose files contain the URI that they were imported from. */
export function createMemoryFileStorage() {
  const files = new Map();

  return {
    async importFile(sourceUri, fileName) {
      files.set(fileName, Buffer.from(sourceUri));
    },
    resolveUri: (fileName) => `memory:///${fileName}`,
    readBytes: async (fileName) => files.get(fileName) ?? null,
    readBase64: async (fileName) => files.get(fileName)?.toString('base64') ?? null,
    listFileNames: async () => [...files.keys()],
    async deleteFile(fileName) {
      files.delete(fileName);
    },
  };
}
