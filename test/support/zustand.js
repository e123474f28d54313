const zustand = jest.requireActual('zustand');

const stores = new Set();

/** zustand with a `create` that records each store for `resetStores`. */
export const zustandMock = {
  ...zustand,
  create(initializer) {
    const store = zustand.create(initializer);
    stores.add(store);
    return store;
  },
};

/** Returns every store to its initial state. A persisted store also writes that state to storage. */
export function resetStores() {
  stores.forEach((store) => store.setState(store.getInitialState(), true));
}
