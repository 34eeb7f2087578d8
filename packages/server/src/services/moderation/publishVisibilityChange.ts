// Publishes the removal or the restore of any content. Call it after the commit.

import type { ContentTarget } from '@hereabouts/shared';
import type { Dependencies } from '../dependencies';
import { publishPostVisibility } from '../posts/postEvents';
import {
  publishAnswerVisibility,
  publishQuestionVisibility,
} from '../pulse/pulseEvents';
import { publishUpdateVisibility } from '../updates/updateEvents';

export async function publishVisibilityChange(
  dependencies: Dependencies,
  { target_type, target_id }: ContentTarget
): Promise<void> {
  switch (target_type) {
    case 'post':
      return publishPostVisibility(dependencies, target_id);
    case 'question':
      return publishQuestionVisibility(dependencies, target_id);
    case 'answer':
      return publishAnswerVisibility(dependencies, target_id);
    case 'update':
      return publishUpdateVisibility(dependencies, target_id);
  }
}
