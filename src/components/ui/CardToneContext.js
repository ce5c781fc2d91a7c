import { createContext } from 'react';

/** The tone of the enclosing Card, so that tinted parts stay visible on a coloured card. */
export const CardToneContext = createContext(undefined);
