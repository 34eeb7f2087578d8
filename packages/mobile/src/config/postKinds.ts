// The definition of each post category, with its icon component.

import { POST_KIND_DEFINITIONS } from '@hereabouts/shared';
import { resolveIcons } from './icons';

export const POST_KINDS = resolveIcons(POST_KIND_DEFINITIONS);
