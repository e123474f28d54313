import { buildBaseLayers, buildBaseSources } from './baseLayers';
import { buildSearchAreaLayers, buildSearchAreaSources } from './searchAreaLayers';
import { buildVenueLayers, buildVenueSources } from './venueLayers';

/**
 * The whole map as a function of its state. With no `glyphs`, MapLibre draws labels in CSS fonts.
 *
 * @param {import('../protocol').MapState & {streetCoverage: import('./streetCoverage').StreetCoverage}} state
 * @returns {import('maplibre-gl').StyleSpecification}
 */
export function buildStyle(state) {
  return {
    version: 8,
    sources: {
      ...buildBaseSources(state),
      ...buildSearchAreaSources(state),
      ...buildVenueSources(state),
    },
    layers: [
      ...buildBaseLayers(state),
      ...buildSearchAreaLayers(state),
      ...buildVenueLayers(state),
    ],
  };
}
