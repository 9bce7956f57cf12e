import { createContext } from 'react';
import type { View } from 'react-native';

/** Keeps the bottom of `field` inside the viewport until the returned function is called. */
export type ScrollFieldIntoView = (field: View) => () => void;

/** Null outside a `FormScrollView`. */
export const FormScrollContext = createContext<ScrollFieldIntoView | null>(
  null,
);
