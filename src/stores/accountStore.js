import { create } from 'zustand';

import { createSerialRunner } from './serialRunner';
import { buildAccountKey, readJson, removeKeys, writeJson } from './storage';

/**
 * Creates a store of one JSON document per account. `useStore` holds the loaded account's document
 * and changes only after a write to storage has succeeded. Calls run one at a time, in order.
 *
 * @template Document
 * @param {string} name The last segment of the storage key.
 * @param {Document} initialData
 */
export function createAccountStore(name, initialData) {
  const useStore = create(() => ({ userId: null, data: initialData }));
  const runExclusively = createSerialRunner();

  async function readFromStorage(userId) {
    return { ...initialData, ...(await readJson(buildAccountKey(userId, name))) };
  }

  function readDocument(userId) {
    const state = useStore.getState();
    return state.userId === userId ? state.data : readFromStorage(userId);
  }

  return {
    useStore,

    /** Loads the document of `userId`, or unloads the current one if `userId` is null. */
    load(userId) {
      useStore.setState({ userId: null, data: initialData });
      return runExclusively(async () => {
        useStore.setState({ userId, data: userId ? await readFromStorage(userId) : initialData });
      });
    },

    /** @returns {Promise<Document>} */
    read(userId) {
      return runExclusively(() => readDocument(userId));
    },

    /**
     * Merges `getChanges(document)` into the document of `userId`, loaded or not.
     *
     * @param {(document: Document) => Partial<Document>} getChanges
     */
    update(userId, getChanges) {
      return runExclusively(async () => {
        const current = await readDocument(userId);
        const data = { ...current, ...getChanges(current) };
        await writeJson(buildAccountKey(userId, name), data);
        if (useStore.getState().userId === userId) useStore.setState({ data });
      });
    },

    erase(userId) {
      return runExclusively(() => removeKeys([buildAccountKey(userId, name)]));
    },
  };
}
