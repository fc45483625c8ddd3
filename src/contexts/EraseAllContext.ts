import { createRequiredContext } from '../services/requiredContext';

/** Provides the function that erases all data and then restarts the component tree. */
export const [EraseAllProvider, useEraseAll] =
  createRequiredContext<() => Promise<void>>('EraseAll');
