import { createRequiredContext } from './requiredContext';
import type { Services } from './services';

export const [ServicesProvider, useServices] = createRequiredContext<Services>('Services');
