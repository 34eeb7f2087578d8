// The demo accounts that are not test logins. They cast every demo vote, so each
// test login can still vote on every post.

import type { TEST_LOGINS } from '../../../previewContract';

export const NEIGHBOR_HANDLES = [
  'hoyne_hannah',
  'bucktown_ben',
  'priya_on_pierce',
  'the606runner',
  'marisol_v',
  'blue_line_dev',
  'oakley_omar',
  'two_flat_tess',
  'wojtek_w',
  'cortland_jo',
  'dee_on_division',
  'leavitt_lou',
  'noble_sq_nina',
  'sam_and_scout',
] as const;

export const SPAMMER_HANDLE = 'ez_cash_4u';

/** The spammer's other accounts, which confirm its posts and report those of others. */
export const FAKE_HANDLES = [
  'real_local_88',
  'deals_dana22',
  'tom_w_4471',
] as const;

export type DemoHandle =
  | (typeof TEST_LOGINS)[number]['handle']
  | (typeof NEIGHBOR_HANDLES)[number]
  | (typeof FAKE_HANDLES)[number]
  | typeof SPAMMER_HANDLE;

/** The neighbors who may vote on or report content by `author`. */
export function listOtherNeighbors(author: DemoHandle): DemoHandle[] {
  return NEIGHBOR_HANDLES.filter(handle => handle !== author);
}
