import { listsStore } from '../stores/lists';
import { seenVenuesStore } from '../stores/seenVenues';

import { startListSync } from './listSync';
import { queueStore } from './submissionQueue';
import { startUploader } from './uploader';

const ACCOUNT_STORES = [listsStore, queueStore, seenVenuesStore];

let workers = null;

export function loadAccountData(userId) {
  return Promise.all(ACCOUNT_STORES.map((store) => store.load(userId)));
}

export function eraseAccountData(userId) {
  return Promise.all(ACCOUNT_STORES.map((store) => store.erase(userId)));
}

export function stopAccountSync() {
  workers?.uploader.stop();
  workers?.listSync.stop();
  workers = null;
}

/** Starts the queue upload and the list sync of `account`, in place of any running ones. */
export function startAccountSync(account, onUploadProgress) {
  stopAccountSync();
  workers = {
    uploader: startUploader({ account, onProgress: onUploadProgress }),
    listSync: startListSync(account),
  };
}

/** Resolves when the attempt has ended, whatever its result. Does nothing for a guest. */
export async function requestUpload() {
  await workers?.uploader.run();
}

/** Resolves when the attempt has ended, whatever its result. Does nothing for a guest. */
export async function requestListSync() {
  await workers?.listSync.run();
}
