import { CATEGORIES, DEFAULT_POST_DURATION_MS } from '@hereabouts/shared';
import { POST_KINDS } from '../postKinds';

it.each(CATEGORIES)(
  'offers the default duration as a preset for %s',
  category => {
    expect(POST_KINDS[category].durationPresetsMs).toContain(
      DEFAULT_POST_DURATION_MS
    );
  }
);
