// Posts that fit no other kind.

import { DAY_MS, HOUR_MS } from '@hereabouts/shared';
import Megaphone from 'lucide-react-native/icons/megaphone';
import type { PostKindDefinition } from './types';

export const OTHER: PostKindDefinition<'other'> = {
  label: 'Other',
  pluralLabel: 'other posts',
  icon: Megaphone,
  titleHint: 'Free plants on the curb',
  durationPresetsMs: [HOUR_MS, 3 * HOUR_MS, DAY_MS, 3 * DAY_MS],
  votePrompt: 'Is this right?',
  fields: {},
  listSummaryParts: () => [],
};
