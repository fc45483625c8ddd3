import { createRequiredContext } from '../services/requiredContext';
import type { Database } from './persistence/database';

export const [DatabaseProvider, useDatabase] = createRequiredContext<Database>('Database');
