// The text of the privacy policy. It must match docs/trust-and-privacy.md.

import type { Policy } from './policy';

export const PRIVACY_POLICY: Policy = {
  title: 'Privacy',
  iconName: 'lock',
  heading: 'Nearby, not tracked',
  summary: 'What Hereabouts keeps, and who can see it.',
  sections: [
    {
      title: 'Your location',
      tone: 'primary',
      items: [
        {
          iconName: 'locate-fixed',
          title: 'When you browse',
          description:
            'Your position finds what’s nearby and isn’t stored. It’s read only while the app is open.',
        },
        {
          iconName: 'badge-check',
          title: 'When you vote or answer',
          description:
            'We keep only your distance, rounded up to 100 m, and show it to no one. An answer tells others you were within 1 km.',
        },
        {
          iconName: 'paw-print',
          title: 'When you add an update or a sighting',
          description:
            'Your position isn’t stored, but an update on someone’s post tells others you were within 2 km. A pet sighting or claim goes only to the post’s author, and to moderators if it’s flagged. Its details are erased 30 days after the post ends.',
        },
        {
          iconName: 'map-pin',
          title: 'When you post',
          description:
            'We store the spot you pick, and everyone sees it. For safety alerts, lost pets and posts you mark sensitive, others see only an approximate area.',
        },
        {
          iconName: 'messages-square',
          title: 'When you ask',
          description:
            'Your question is placed within a few blocks. The exact spot isn’t stored.',
        },
      ],
    },
    {
      title: 'Your account',
      tone: 'verified',
      items: [
        {
          iconName: 'at-sign',
          title: 'What everyone sees',
          description:
            'Your handle, posts, photos, updates, questions and answers. They stay stored after they end. A post’s contact is hidden when it ends, and 30 days later only you and moderators can open it.',
        },
        {
          iconName: 'eye-off',
          title: 'What your neighbors never see',
          description:
            'Your e-mail address, how you voted, and what you follow, block or report. We store these, along with your notifications and a random ID for this installation.',
        },
        {
          iconName: 'camera',
          title: 'Your photos',
          description:
            'Hidden data such as location is removed, and each photo is checked for explicit content. Faces found in safety and lost-pet photos are blurred.',
        },
      ],
    },
    {
      title: 'Moderation',
      tone: 'warning',
      items: [
        {
          iconName: 'shield-check',
          title: 'What moderators see',
          description:
            'Your account’s age, what you wrote, what you reported and past decisions about you. If you confirmed three or more posts by one person, they see how many, but never which.',
        },
        {
          iconName: 'flag',
          title: 'Reports stay on record',
          description:
            'Deleting something that was reported removes it. The reports stay on your account’s record until you delete the account.',
        },
        {
          iconName: 'lock',
          title: 'If you leave while suspended or banned',
          description:
            'We keep a keyed hash of your e-mail address, which is a scrambled code, until the suspension ends, or for 30 days if you were banned. A new account with that address is suspended until then.',
        },
      ],
    },
    {
      title: 'Good to know',
      tone: 'unverified',
      items: [
        {
          iconName: 'map',
          title: 'Maps come from Google',
          description:
            'Google learns which part of the map you look at, under its own privacy policy.',
        },
        {
          iconName: 'eye',
          title: 'Shared links',
          description:
            'Anyone with the link to a post can read it in a browser. We ask search engines not to list it.',
        },
        {
          iconName: 'lock',
          title: 'When you sign in',
          description:
            'To stop strangers from guessing your code, we keep a scrambled form of your IP address for up to three hours.',
        },
        {
          iconName: 'smartphone',
          title: 'On your phone',
          description:
            'Your drafts and your last feed are saved in the app. Signing out removes them.',
        },
        {
          iconName: 'trash',
          title: 'You can leave any time',
          description:
            '“Delete my data” in Settings hides your content at once and erases your account within 24 hours. Server backups can last longer.',
        },
      ],
    },
  ],
};
