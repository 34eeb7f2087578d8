// Test cases that make content invisible. Each function takes `{ viewer, author, type,
// content }`.

import {
  createReports,
  moderateContent,
  sendAccountDeletion,
  sendBlock,
  sendPostDeletion,
} from './factories';

/** Any content, for every viewer. */
export const REMOVAL_CASES = [
  [
    'hidden by a moderator',
    ({ type, content }) => moderateContent('hide', type, content),
  ],
  ['hidden by reports', ({ type, content }) => createReports(type, content, 3)],
  [
    'by a frozen author',
    ({ author }) => sendAccountDeletion(author).expect(202),
  ],
  [
    'by a banned author',
    ({ author }) => moderateContent('ban', 'account', author),
  ],
];

/** Posts only. */
export const DELETION_CASE = [
  'deleted',
  ({ author, content }) => sendPostDeletion(author, content).expect(204),
];

/** Any content, for `viewer` only. */
export const BLOCK_CASE = [
  'by a blocked author',
  ({ viewer, author }) => sendBlock(viewer, author).expect(204),
];
