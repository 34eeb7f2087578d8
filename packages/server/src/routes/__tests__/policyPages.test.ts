import { GUIDELINES, PRIVACY_POLICY } from '@hereabouts/shared';
import { html } from '@remix-run/html-template';
import { describe, expect, it } from 'vitest';
import { requestAs } from '../../__tests__/support/testServer';

describe.each([
  ['/privacy', PRIVACY_POLICY],
  ['/guidelines', GUIDELINES],
])('GET %s', (path, policy) => {
  it('shows every description of the policy', async () => {
    const response = await requestAs().get(path).expect(200);

    for (const item of policy.sections.flatMap(section => section.items))
      expect(response.text).toContain(String(html`${item.description}`));
  });

  it('links to CONTACT_EMAIL', async () => {
    const response = await requestAs().get(path);

    expect(response.text).toContain('href="mailto:hello@example.org"');
  });
});
