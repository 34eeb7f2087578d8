// Renders a policy as a screen.

import type { Policy } from '@hereabouts/shared';
import { ICONS } from '../../config/icons';
import { StepIntro } from '../auth/StepIntro';
import { FeatureRow } from '../common/FeatureRow';
import { PageLayout } from '../common/PageLayout';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { FeatureSection } from './FeatureSection';

export function PolicyLayout({ policy }: { policy: Policy }) {
  return (
    <Screen>
      <ScreenHeader title={policy.title} />
      <PageLayout>
        <StepIntro
          icon={ICONS[policy.iconName]}
          title={policy.heading}
          message={policy.summary}
        />
        {policy.sections.map(({ title, tone, items }) => (
          <FeatureSection key={title} title={title}>
            {items.map(item => (
              <FeatureRow
                key={item.title}
                icon={ICONS[item.iconName]}
                tone={tone}
                title={item.title}
                description={item.description}
              />
            ))}
          </FeatureSection>
        ))}
      </PageLayout>
    </Screen>
  );
}
