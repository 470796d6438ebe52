import { createRequiredContext } from '@/src/lib/required-context';

import type { Services } from './interfaces';

export const [ServicesProvider, useServices] = createRequiredContext<Services>('Services');
