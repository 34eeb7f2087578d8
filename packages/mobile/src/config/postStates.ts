// The definition of each post state, with its icon component.

import { POST_STATE_DEFINITIONS } from '@hereabouts/shared';
import { resolveIcons } from './icons';

export const POST_STATES = resolveIcons(POST_STATE_DEFINITIONS);
