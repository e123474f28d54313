/** @param {import('../api/schema').components['schemas']['Venue']} venue */
export function toPin({ id, name, lat, lng, guidance, cautions }) {
  return { id, name, lat, lng, guidance, hasCautions: cautions.length > 0 };
}
