/** An inverted index: the ids of the documents that contain each key. Add every document before the first lookup. */
export class Vocabulary {
  readonly keys: string[] = [];
  private readonly documentIdsByKey = new Map<string, number[]>();
  /** All keys between spaces. One `indexOf` over it is much faster than an `includes` for each key. */
  private joinedKeys?: string;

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

  /** `fragment` must be a non-empty string without spaces. */
  findKeysContaining(fragment: string): string[] {
    this.joinedKeys ??= ` ${this.keys.join(" ")} `;
    const matchingKeys: string[] = [];
    let offset = this.joinedKeys.indexOf(fragment);
    while (offset !== -1) {
      const keyEnd = this.joinedKeys.indexOf(" ", offset);
      matchingKeys.push(this.joinedKeys.slice(this.joinedKeys.lastIndexOf(" ", offset) + 1, keyEnd));
      offset = this.joinedKeys.indexOf(fragment, keyEnd);
    }
    return matchingKeys;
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
