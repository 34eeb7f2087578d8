// The privacy policy screen.

import { PRIVACY_POLICY } from '@hereabouts/shared';
import { PolicyLayout } from '../../components/settings/PolicyLayout';

export function PrivacyScreen() {
  return <PolicyLayout policy={PRIVACY_POLICY} />;
}
