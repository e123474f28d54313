import { create } from 'zustand';

/** The action that a guest started, to resume after sign-in. Route params cannot hold a function. */
export const usePendingActionStore = create(() => ({ action: null }));
