import { randomUUID } from 'node:crypto';

const CREATED_AT = '2026-01-05T12:00:00+00:00';
const PRACTICES = [
  'dedicatedFryer',
  'separatePrep',
  'crossContactControls',
  'menuAccurate',
  'gfOptions',
  'fullyGfVenue',
];

const mapPractices = (value) => Object.fromEntries(PRACTICES.map((name) => [name, value]));

export function buildUser(overrides = {}) {
  const id = overrides.id ?? randomUUID();
  return {
    id,
    authId: `diner-${id.slice(0, 8)}@example.org`,
    displayName: null,
    role: 'diner',
    supporter: false,
    supporterUntil: null,
    disclaimerAcceptedAt: CREATED_AT,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

/** The user fields of a subscription that ends in `dayCount` days; negative for a lapsed one. */
export function buildSubscription(dayCount = 30) {
  const supporterUntil = new Date(Date.now() + dayCount * 86_400_000).toISOString();
  return { supporter: dayCount > 0, supporterUntil };
}

/** Returns a VenueDetail with no reports. */
export function buildVenue(overrides = {}) {
  const id = overrides.id ?? randomUUID();
  return {
    id,
    osmId: null,
    name: 'Forno Verde',
    category: 'restaurant',
    cuisines: [],
    mealTypes: [],
    dietaryTags: [],
    lat: 60.17,
    lng: 24.94,
    address: '',
    countryCode: 'FI',
    createdBy: 'deleted',
    createdAt: CREATED_AT,
    guidance: 'unknown',
    infoLevel: 'none',
    reportCount: 0,
    contributorCount: 0,
    lastReportAt: null,
    dedicatedGfClaimCount: 0,
    cautions: [],
    openingHours: null,
    openState: 'unknown',
    nextChangeAt: null,
    timeZone: 'Europe/Helsinki',
    phone: null,
    website: null,
    isClosed: false,
    tallies: mapPractices({ yes: 0, no: 0, unsure: 0 }),
    staffKnowledgeCounts: { low: 0, medium: 0, high: 0 },
    underReviewCount: 0,
    lastVisitDate: null,
    shareUrl: `https://crumbwise.example/share/${id}`,
    explanation: {
      weightedShare: 0,
      score: 0,
      scoredReportCount: 0,
      recentReportCount: 0,
      reactionCount: 0,
      dedicatedContributorCount: 0,
    },
    weekHours: null,
    ...overrides,
  };
}

/** Reduces a VenueDetail to the Venue of collections. */
export function toVenueSummary(venueDetail) {
  const {
    tallies,
    staffKnowledgeCounts,
    underReviewCount,
    lastVisitDate,
    shareUrl,
    explanation,
    weekHours,
    ...venue
  } = venueDetail;
  return venue;
}

export function buildReport(overrides = {}) {
  return {
    id: randomUUID(),
    venueId: randomUUID(),
    userId: randomUUID(),
    displayName: null,
    visitDate: '2026-01-05',
    mealType: 'lunch',
    items: null,
    ...mapPractices('unsure'),
    staffKnowledge: null,
    reaction: null,
    comment: '',
    status: 'visible',
    flagCount: 0,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    isTooOld: false,
    isSuperseded: false,
    isBlocked: false,
    ...overrides,
  };
}

export function buildList(overrides = {}) {
  return {
    id: randomUUID(),
    name: 'Places to try',
    kind: 'custom',
    icon: null,
    venueIds: [],
    ...overrides,
  };
}

export function buildMapPoint(overrides = {}) {
  return {
    osmId: 'node/1',
    name: 'Harbour Café',
    category: 'cafe',
    cuisines: [],
    mealTypes: [],
    dietaryTags: [],
    lat: 60.171,
    lng: 24.941,
    address: '',
    openingHours: null,
    phone: null,
    website: null,
    distanceMeters: 120,
    ...overrides,
  };
}

export function buildCorrection(overrides = {}) {
  return {
    id: randomUUID(),
    kind: 'closed',
    status: 'open',
    venue: toVenueSummary(buildVenue()),
    duplicateOf: null,
    changes: {},
    note: '',
    createdAt: CREATED_AT,
    ...overrides,
  };
}
