// The privacy policy or the guidelines as a page.

import type { Policy } from '@hereabouts/shared';
import { html } from '@remix-run/html-template';
import { renderIntro, renderRow, renderSection } from './fragments';
import type { Page } from './layout';

export function renderPolicyPage(policy: Policy, contactEmail: string): Page {
  const intro = renderIntro({
    iconName: policy.iconName,
    heading: policy.title,
    summary: `${policy.heading}. ${policy.summary}`,
  });
  const sections = policy.sections.map(({ title, tone, items }) =>
    renderSection(
      title,
      items.map(item => renderRow(item, tone))
    )
  );
  const contact = renderSection('Questions?', [
    html`<p>Write to <a href="mailto:${contactEmail}">${contactEmail}</a></p>`,
  ]);

  return {
    title: policy.title,
    content: html`${intro} ${sections} ${contact}`,
  };
}
