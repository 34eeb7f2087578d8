// The community guidelines screen.

import { GUIDELINES } from '@hereabouts/shared';
import { PolicyLayout } from '../../components/settings/PolicyLayout';

export function GuidelinesScreen() {
  return <PolicyLayout policy={GUIDELINES} />;
}
