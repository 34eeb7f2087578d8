// The rules that differ between post categories.

import type { Category, CloseReason, PostKind } from '../schemas/postKinds';
import type { PrivateUpdateType } from '../schemas/updates';

interface CategoryRules {
  /** The position is always approximate and faces in photos are blurred. */
  isAlwaysSensitive: boolean;
  hasDuplicateSuggestions: boolean;
  /** Posts that differ in this key of `details` are not duplicates. */
  subjectKey?: string;
  closeReasons: readonly CloseReason[];
}

export const CATEGORY_RULES: Record<Category, CategoryRules> = {
  food_truck: {
    isAlwaysSensitive: false,
    hasDuplicateSuggestions: true,
    subjectKey: 'vendor_name',
    closeReasons: ['departed', 'sold_out'],
  },
  traffic: {
    isAlwaysSensitive: false,
    hasDuplicateSuggestions: true,
    subjectKey: 'incident_type',
    closeReasons: ['cleared'],
  },
  safety: {
    isAlwaysSensitive: true,
    hasDuplicateSuggestions: true,
    subjectKey: 'hazard_type',
    closeReasons: ['resolved'],
  },
  lost_pet: {
    isAlwaysSensitive: true,
    hasDuplicateSuggestions: false,
    closeReasons: ['reunited'],
  },
  garage_sale: {
    isAlwaysSensitive: false,
    hasDuplicateSuggestions: true,
    closeReasons: ['sold_out', 'cancelled'],
  },
  popup: {
    isAlwaysSensitive: false,
    hasDuplicateSuggestions: true,
    subjectKey: 'organizer_name',
    closeReasons: ['ended', 'cancelled'],
  },
  deal: {
    isAlwaysSensitive: false,
    hasDuplicateSuggestions: true,
    subjectKey: 'merchant_name',
    closeReasons: ['ended', 'sold_out'],
  },
  event: {
    isAlwaysSensitive: false,
    hasDuplicateSuggestions: true,
    subjectKey: 'venue_name',
    closeReasons: ['ended', 'cancelled'],
  },
  other: {
    isAlwaysSensitive: false,
    hasDuplicateSuggestions: true,
    closeReasons: ['ended'],
  },
};

/** A lost pet's post accepts sightings, and a found pet's post accepts claims. */
export function getPrivateUpdateType(kind: PostKind): PrivateUpdateType | null {
  if (kind.category !== 'lost_pet') return null;
  return kind.details.report_type === 'found' ? 'claim' : 'sighting';
}
