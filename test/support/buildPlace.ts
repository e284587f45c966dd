import { randomUUID } from 'node:crypto';
import { buildCandidate } from './buildSource';

/** Kumo Ramen in Portland, unless `overrides` say otherwise. */
export function buildPlace(overrides = {}) {
  const { confidence, ...venue } = buildCandidate();
  return {
    ...venue,
    id: randomUUID(),
    visitState: 'want',
    note: '',
    sources: [],
    createdAt: '2027-01-01T00:00:00.000Z',
    ...overrides,
  };
}

export function buildList(overrides = {}) {
  return {
    id: randomUUID(),
    name: 'Date night',
    kind: 'date_night',
    isShared: false,
    shareSlug: null,
    shareUrl: null,
    placeIds: [],
    createdAt: '2027-01-01T00:00:00.000Z',
    ...overrides,
  };
}

/** The fake API's routes for a user who has `places` and `lists`. */
export function buildPlaceRoutes(places, lists = []) {
  return {
    'GET /places': { places, nextCursor: null },
    'GET /lists': { lists },
    'PATCH /places/:id': ({ path, body }) => ({
      ...places.find(({ id }) => path.endsWith(id)),
      ...body,
    }),
  };
}
