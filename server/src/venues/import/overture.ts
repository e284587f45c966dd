import { z } from 'zod';
import type { InputRow } from './records.js';

/** Overture's categories under "eat and drink", by their last word or words. */
const FOOD_CATEGORY_PATTERN =
  /(?:^|_)(?:restaurant|eatery|(?<!internet_)cafe|cafeteria|(?<!(?:oxygen|brow|blow_dry|nail)_)bar|pub|gastropub|bistro|brasserie|diner|steakhouse|bakery|brewery|speakeasy|lounge|delicatessen|desserts|donuts|gelato|beer_garden|tea_room|bubble_tea|coffee_roastery|eat_and_drink|frozen_yoghurt|food_(?:truck|stand|court|truck_stand)|(?:coffee|sandwich|bagel|ice_cream|dessert|donut|cupcake|cake|pie|yoghurt|yogurt)_shop)$/;

const textSchema = z.string().nullish();
const textsSchema = z.array(z.string()).nullish();

const featureSchema = z.object({
  id: textSchema,
  geometry: z.object({ type: z.literal('Point'), coordinates: z.array(z.number()) }),
  properties: z.object({
    id: textSchema,
    names: z
      .object({
        primary: textSchema,
        common: z.record(z.string(), z.string()).nullish().catch(null),
      })
      .nullish(),
    // The field was `categories.main`, then `categories.primary`, and is now `taxonomy.primary`.
    categories: z.object({ main: textSchema, primary: textSchema }).nullish(),
    taxonomy: z.object({ primary: textSchema, hierarchy: textsSchema }).nullish(),
    operating_status: textSchema,
    websites: textsSchema,
    socials: textsSchema,
    addresses: z
      .array(z.object({ freeform: textSchema, locality: textSchema, postcode: textSchema }))
      .nullish(),
  }),
});

export function isGeoJson(value: unknown): boolean {
  return value instanceof Object && 'type' in value && /^Feature/.test(String(value.type));
}

/** Converts an Overture place. Returns undefined for a place that serves no food or drink. */
export function convertOvertureFeature(value: unknown, position: string): InputRow | undefined {
  const { data: feature } = featureSchema.safeParse(value);
  if (!feature) {
    const cause = 'not an Overture place; expected GeoJSONSeq with one Point Feature per line';
    return { position, kind: 'skipped', cause };
  }
  const { names, categories, taxonomy, websites, socials, addresses } = feature.properties;
  const category = taxonomy?.primary ?? categories?.primary ?? categories?.main ?? '';
  const servesFood =
    taxonomy?.hierarchy?.[0] === 'food_and_drink' || FOOD_CATEGORY_PATTERN.test(category);
  if (!servesFood) return undefined;
  if (feature.properties.operating_status === 'permanently_closed') {
    return { position, kind: 'skipped', cause: 'operating_status is permanently_closed' };
  }

  const id = feature.id ?? feature.properties.id;
  const [lon, lat] = feature.geometry.coordinates;
  const address = addresses?.[0];
  const cuisine = /^(.+)_restaurant$/.exec(category)?.[1];
  return {
    position,
    kind: 'venue',
    value: {
      externalRef: id && `overture:${id}`,
      name: names?.primary,
      altNames: Object.values(names?.common ?? {}),
      lat,
      lon,
      address: [address?.freeform, address?.postcode].filter(Boolean).join(', '),
      city: address?.locality,
      category: cuisine ? 'restaurant' : category,
      cuisine,
      website: websites?.[0],
      instagram: socials?.find(url => url.includes('instagram.com/')),
    },
  };
}
