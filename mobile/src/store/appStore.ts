import { getDefaultStore } from 'jotai';

/** The store that jotai's hooks read, for access outside React. */
export const appStore = getDefaultStore();
