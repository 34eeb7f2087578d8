import { expect, it } from 'vitest';
import { isStaffHandle } from '../isStaffHandle';

it.each([
  'Hereabouts_Moderator',
  'hereaboutsteam',
  'Here_Abouts',
  'H3reab0uts',
  'm0derator_jo',
  'admin',
  'Admin42',
  'ChicagoAdmin',
  'adm1n_dan',
  'support_team',
  'Official',
])('isStaffHandle(%j) is true', handle => {
  expect(isStaffHandle(handle)).toBe(true);
});

it.each([
  'badminton_ben',
  'Padmini',
  'whereabouts',
  'support_local',
  'official_tacos',
  'staffordshire',
  'modern_mo',
  'mod_pizza',
])('isStaffHandle(%j) is false', handle => {
  expect(isStaffHandle(handle)).toBe(false);
});
