// The post categories and the optional `details` of each. Add a new category
// here first; the compiler then reports every Record that lacks it.

import { z } from 'zod';
import { DETAIL_TEXT_LENGTH } from '../limits';
import { createTextSchema, timestampSchema } from './fields';

const detailTextSchema = createTextSchema(DETAIL_TEXT_LENGTH);

function createEnumSetSchema<const Value extends string>(values: Value[]) {
  return z.array(z.enum(values)).overwrite(items => [...new Set(items)]);
}

/** A cleared field equals an absent one, so sending it is not an edit. */
function omitEmptyFields<Details extends object>(details: Details): Details {
  const isEmpty = (value: unknown) =>
    value === '' || (Array.isArray(value) && value.length === 0);
  return Object.fromEntries(
    Object.entries(details).filter(([, value]) => !isEmpty(value))
  ) as Details;
}

function createKindSchema<Name extends string, Shape extends z.ZodRawShape>(
  category: Name,
  shape: Shape
) {
  const detailsSchema = z
    .strictObject(shape)
    .partial()
    .overwrite(omitEmptyFields);
  return z.object({
    category: z.literal(category),
    details: detailsSchema.prefault({} as z.input<typeof detailsSchema>),
  });
}

export const postKindSchema = z.discriminatedUnion('category', [
  createKindSchema('food_truck', {
    vendor_name: detailTextSchema,
    cuisine: detailTextSchema,
    queue_length: z.enum(['none', 'short', 'long']),
  }),
  createKindSchema('traffic', {
    incident_type: z.enum([
      'collision',
      'congestion',
      'roadworks',
      'closure',
      'hazard',
    ]),
    road_name: detailTextSchema,
    severity: z.enum(['minor', 'major', 'blocked']),
  }),
  createKindSchema('safety', {
    hazard_type: z.enum([
      'fire',
      'flooding',
      'power_line',
      'ice',
      'animal',
      'other',
    ]),
    is_reported_to_authorities: z.boolean(),
  }),
  createKindSchema('lost_pet', {
    report_type: z.enum(['lost', 'found']),
    species: z.enum(['dog', 'cat', 'bird', 'other']),
    pet_name: detailTextSchema,
    last_seen_at: timestampSchema,
    contact_text: detailTextSchema,
  }),
  createKindSchema('garage_sale', {
    item_types: createEnumSetSchema([
      'furniture',
      'clothes',
      'kids',
      'tools',
      'books',
      'electronics',
    ]),
    payment_methods: createEnumSetSchema(['cash', 'card', 'app']),
  }),
  createKindSchema('popup', {
    organizer_name: detailTextSchema,
    popup_type: z.enum(['shop', 'food', 'art', 'market', 'other']),
  }),
  createKindSchema('deal', {
    merchant_name: detailTextSchema,
    offer_text: detailTextSchema,
    coupon_code: detailTextSchema,
  }),
  createKindSchema('event', {
    venue_name: detailTextSchema,
    admission_text: detailTextSchema,
    is_wheelchair_accessible: z.boolean(),
  }),
  createKindSchema('other', {}),
]);

export type PostKind = z.infer<typeof postKindSchema>;
export type Category = PostKind['category'];
export type DetailsByCategory = {
  [Kind in PostKind as Kind['category']]: Kind['details'];
};

export const CATEGORIES: Category[] = postKindSchema.options.map(
  kind => kind.shape.category.value
);
export const categorySchema = z.enum(CATEGORIES);

/** The fields of `details` that hold free text, in any category. */
export const TEXT_DETAIL_NAMES = new Set(
  postKindSchema.options.flatMap(kind =>
    Object.entries<z.ZodOptional>(kind.shape.details.unwrap().shape)
      .filter(([, schema]) => schema.unwrap() === detailTextSchema)
      .map(([name]) => name)
  )
);

export const closeReasonSchema = z.enum([
  'departed',
  'sold_out',
  'cleared',
  'resolved',
  'reunited',
  'cancelled',
  'ended',
]);
export type CloseReason = z.infer<typeof closeReasonSchema>;
