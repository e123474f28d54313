/** Returns the form values for a venue, a map point or a queued payload. */
export function toVenueValues(source) {
  return {
    name: source.name ?? '',
    category: source.category ?? null,
    location: source.lat === undefined ? null : { lat: source.lat, lng: source.lng },
    address: source.address ?? '',
    cuisines: source.cuisines ?? [],
    mealTypes: source.mealTypes ?? [],
    dietaryTags: source.dietaryTags ?? [],
    openingHours: source.openingHours ?? '',
    phone: source.phone ?? '',
    website: source.website ?? '',
  };
}

/** Returns the request fields for the form values. */
export function toVenueFields(values) {
  return {
    name: values.name.trim(),
    category: values.category,
    ...values.location,
    address: values.address.trim(),
    cuisines: values.cuisines,
    mealTypes: values.mealTypes,
    dietaryTags: values.dietaryTags,
    openingHours: values.openingHours || null,
    phone: values.phone.trim() || null,
    website: values.website.trim() || null,
  };
}

const serializeField = (value) => JSON.stringify(Array.isArray(value) ? [...value].sort() : value);

/** Returns the request fields in which `values` differ from `initialValues`. */
export function getVenueChanges(initialValues, values) {
  const initialFields = toVenueFields(initialValues);
  const changes = Object.fromEntries(
    Object.entries(toVenueFields(values)).filter(
      ([name, value]) => serializeField(value) !== serializeField(initialFields[name]),
    ),
  );
  const hasMoved = 'lat' in changes || 'lng' in changes;
  return hasMoved ? { ...changes, ...values.location } : changes;
}
