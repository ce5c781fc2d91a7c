import { createContext } from 'react';

/** True for the rows of a ListCard, which pad themselves because that card has no padding. */
export const ListCardContext = createContext(false);
