// The structure of a policy, which the app shows as a screen and the server as a page.

import type { IconName } from './icons';
import type { Tone } from './themes';

export interface PolicyItem {
  iconName: IconName;
  title: string;
  description: string;
}

interface PolicySection {
  title: string;
  tone: Tone;
  items: PolicyItem[];
}

export interface Policy {
  title: string;
  iconName: IconName;
  heading: string;
  summary: string;
  sections: PolicySection[];
}
