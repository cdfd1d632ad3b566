import { createContext } from 'react';

/** The result of createRuntime. */
export const RuntimeContext = createContext(null);

/** The signed-in user's session, or null. */
export const SessionContext = createContext(null);

/** `{ palette, textScale }`. */
export const AppearanceContext = createContext(null);

/** `{ spaceId, space, membership }` inside a space's screens and sheets, else null. */
export const SpaceContext = createContext(null);

/** `{ sheetId, closeSheet, requestClose, markUnsaved }` inside a sheet, else null. */
export const SheetContext = createContext(null);

/** The list in navigation/features/index.js. A context, because screens cannot import their own registry. */
export const FeatureContext = createContext([]);

/** `{ registerErrorView, scrollToFirstError }` inside a sheet, else null. */
export const FieldErrorContext = createContext(null);

/** Whether the Ionicons font is loaded. */
export const IconFontContext = createContext(true);
