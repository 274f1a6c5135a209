/** An inverted index: the ids of the documents that contain each key. */
export class Vocabulary {
  readonly keys: string[] = [];
  private readonly documentIdsByKey = new Map<string, number[]>();

  addDocument(documentId: number, keys: string[]): void {
    for (const key of keys) {
      const documentIds = this.documentIdsByKey.get(key);
      if (documentIds) {
        documentIds.push(documentId);
      } else {
        this.keys.push(key);
        this.documentIdsByKey.set(key, [documentId]);
      }
    }
  }

  getDocumentIds(key: string): readonly number[] {
    return this.documentIdsByKey.get(key) ?? [];
  }

  collectDocumentIds(keys: string[]): number[] {
    return keys.flatMap((key) => this.getDocumentIds(key));
  }

  /**
   * Builds a vocabulary of the same documents under converted keys, yielding after each key.
   * The two share their id arrays, so add no document to either afterwards.
   */
  *convertKeys(convertKey: (key: string) => string): Generator<void, Vocabulary> {
    const converted = new Vocabulary();
    for (const [key, documentIds] of this.documentIdsByKey) {
      const convertedKey = convertKey(key);
      const existingIds = converted.documentIdsByKey.get(convertedKey);
      if (!existingIds) {
        converted.keys.push(convertedKey);
      }
      converted.documentIdsByKey.set(convertedKey, existingIds?.concat(documentIds) ?? documentIds);
      yield;
    }
    return converted;
  }
}
