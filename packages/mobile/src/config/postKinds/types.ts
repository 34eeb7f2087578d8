// The type of a field of `details`.

export type { DetailField } from '@hereabouts/shared';
