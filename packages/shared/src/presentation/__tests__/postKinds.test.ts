import { expect, it } from 'vitest';
import { DEFAULT_POST_DURATION_MS } from '../../limits';
import { CATEGORIES } from '../../schemas/postKinds';
import { POST_KIND_DEFINITIONS } from '../postKinds';

it.each(CATEGORIES)(
  'offers the default duration as a preset for %s',
  category => {
    expect(POST_KIND_DEFINITIONS[category].durationPresetsMs).toContain(
      DEFAULT_POST_DURATION_MS
    );
  }
);
