// The effects of deleting an account, for the app's form and the server's page.

import type { PolicyItem } from './policy';
import type { Tone } from './themes';

export const DELETION_EFFECTS: (PolicyItem & { tone: Tone })[] = [
  {
    iconName: 'eye-off',
    tone: 'warning',
    title: 'Right away',
    description:
      'You’re signed out everywhere. Your posts, updates, questions and answers disappear, and your votes stop counting.',
  },
  {
    iconName: 'trash',
    tone: 'warning',
    title: 'Within 24 hours',
    description:
      'Your account is erased, with your e-mail address, photos, follows and all you wrote.',
  },
  {
    iconName: 'triangle-alert',
    tone: 'disputed',
    title: 'This can’t be undone',
    description:
      'You can sign up again afterwards, but you’ll start from scratch.',
  },
];
