// The community guidelines, which a user accepts by picking a handle.

import { SUSPENSION_DAYS } from '../limits';
import type { Policy } from './policy';

export const GUIDELINES: Policy = {
  title: 'Guidelines',
  iconName: 'heart-handshake',
  heading: 'Be a good neighbor',
  summary:
    'People act on what they read here. These rules keep it worth trusting.',
  sections: [
    {
      title: 'Keep it true',
      tone: 'verified',
      items: [
        {
          iconName: 'eye',
          title: 'Post what you saw',
          description: 'No rumors or guesses. Close your post when it’s over.',
        },
        {
          iconName: 'badge-check',
          title: 'Vote on facts',
          description:
            'Confirm or dispute only what you can check yourself, from one account.',
        },
        {
          iconName: 'megaphone-off',
          title: 'No spam',
          description:
            'Your own truck, sale or event is welcome, once. Scams and repeats are not.',
        },
      ],
    },
    {
      title: 'Keep it safe',
      tone: 'primary',
      items: [
        {
          iconName: 'shield-alert',
          title: 'Call for help first',
          description:
            'If anyone is in danger, call emergency services. Then describe what happened, not how someone looks.',
        },
        {
          iconName: 'heart',
          title: 'Treat people with respect',
          description:
            'No harassment, threats, hate, sexual content or anything illegal.',
        },
        {
          iconName: 'lock',
          title: 'Protect others’ privacy',
          description:
            'Don’t share someone’s name, address, license plate or photo without their OK.',
        },
      ],
    },
    {
      title: 'When something’s wrong',
      tone: 'warning',
      items: [
        {
          iconName: 'flag',
          title: 'Report or block',
          description:
            'Use the menu on a post, question or answer. Three reports hide it until a moderator has looked.',
        },
        {
          iconName: 'shield-check',
          title: 'Moderators decide',
          description: `They can hide what breaks these rules, suspend its author for ${SUSPENSION_DAYS} days, or ban the account.`,
        },
      ],
    },
  ],
};
