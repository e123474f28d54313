// Layers for tiles in the OpenMapTiles schema: https://openmaptiles.org/schema/
import { BOLD_FONT, buildNameExpression, MEDIUM_FONT } from './labels';

export const WORLD_SOURCE = 'world';
export const STREET_SOURCE = 'streets';
export const MAJOR_ROAD_LAYER = `${STREET_SOURCE}-major-roads`;

export const STREET_MIN_ZOOM = 7;
const SCHEMA_MAX_ZOOM = 14;
const CASING_WIDTH = 1.5;

const PLACE_NAME = buildNameExpression(['coalesce', ['get', 'name:latin'], '']);

/** `widths` are pixels at zoom 10, 14 and 18. */
const ROAD_GROUPS = [
  { id: 'service', classes: ['service', 'track'], minzoom: 14, widths: [0, 1, 9] },
  { id: 'minor', classes: ['minor'], minzoom: 12, widths: [0.3, 3, 20] },
  { id: 'secondary', classes: ['secondary', 'tertiary'], minzoom: 9, widths: [1, 4.5, 26] },
  { id: 'major', classes: ['motorway', 'trunk', 'primary'], minzoom: 7, widths: [1.6, 6, 32] },
];

function hasClass(...classes) {
  return ['in', ['get', 'class'], ['literal', classes]];
}

function interpolateWidth([low, middle, high]) {
  return ['interpolate', ['exponential', 1.5], ['zoom'], 10, low, 14, middle, 18, high];
}

function buildLayer(source, sourceLayer, name, properties) {
  return { id: `${source}-${name}`, source, 'source-layer': sourceLayer, ...properties };
}

function buildFill(color, properties) {
  return { type: 'fill', paint: { 'fill-color': color }, ...properties };
}

function buildLine(color, widths, properties, paint) {
  return {
    type: 'line',
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: { 'line-color': color, 'line-width': interpolateWidth(widths), ...paint },
    ...properties,
  };
}

function buildLabel(colors, layout, properties) {
  return {
    type: 'symbol',
    layout: { 'text-field': PLACE_NAME, 'text-font': MEDIUM_FONT, ...layout },
    paint: { 'text-color': colors.label, 'text-halo-color': colors.land, 'text-halo-width': 1.5 },
    ...properties,
  };
}

function buildTownLabels(source, colors) {
  const layout = {
    'symbol-sort-key': ['coalesce', ['get', 'rank'], 99],
    'text-font': BOLD_FONT,
    // Clear of the position marker, which often stands on the town's own coordinates.
    'text-offset': [0, 1.4],
    'text-padding': 12,
    'text-size': ['match', ['get', 'class'], 'city', 14, 12],
  };
  const properties = { filter: hasClass('city', 'town', 'village'), minzoom: 3, maxzoom: 14 };
  return buildLayer(source, 'place', 'towns', buildLabel(colors, layout, properties));
}

function buildWorldLayers(colors) {
  const buildWorldLayer = buildLayer.bind(null, WORLD_SOURCE);
  return [
    buildWorldLayer(
      'landuse',
      'built-up',
      buildFill(colors.building, { filter: hasClass('residential') }),
    ),
    buildWorldLayer('water', 'water', buildFill(colors.water)),
    buildWorldLayer('boundary', 'borders', {
      type: 'line',
      filter: ['<=', ['get', 'admin_level'], 2],
      paint: { 'line-color': colors.label, 'line-opacity': 0.25, 'line-width': 0.7 },
    }),
    buildWorldLayer(
      'place',
      'countries',
      buildLabel(
        colors,
        { 'text-size': 11, 'text-transform': 'uppercase', 'text-letter-spacing': 0.1 },
        { filter: hasClass('country'), minzoom: 2, maxzoom: 6 },
      ),
    ),
    buildTownLabels(WORLD_SOURCE, colors),
  ];
}

function buildStreetLayers(colors) {
  const buildStreetLayer = buildLayer.bind(null, STREET_SOURCE);
  const buildRoadLayer = buildStreetLayer.bind(null, 'transportation');
  const selectRoads = (...classes) => [
    'all',
    hasClass(...classes),
    ['==', ['geometry-type'], 'LineString'],
    ['!=', ['get', 'brunnel'], 'tunnel'],
  ];
  return [
    buildStreetLayer(
      'landcover',
      'greenery',
      buildFill(colors.park, { filter: hasClass('grass', 'wood') }),
    ),
    buildStreetLayer('water', 'water', buildFill(colors.water)),
    buildStreetLayer('waterway', 'waterways', buildLine(colors.water, [0.5, 1.5, 6])),
    buildStreetLayer('building', 'buildings', buildFill(colors.building, { minzoom: 13 })),
    buildRoadLayer(
      'paths',
      buildLine(colors.road, [0, 0.6, 3], { filter: selectRoads('path'), minzoom: 15 }),
    ),
    buildRoadLayer(
      'railways',
      buildLine(
        colors.label,
        [0.4, 0.6, 1.5],
        { filter: selectRoads('rail'), minzoom: 11 },
        { 'line-opacity': 0.18 },
      ),
    ),
    ...ROAD_GROUPS.map(({ id, classes, minzoom, widths }) =>
      buildRoadLayer(
        `${id}-road-casings`,
        buildLine(
          colors.building,
          widths.map((width) => width + CASING_WIDTH),
          { filter: selectRoads(...classes), minzoom },
        ),
      ),
    ),
    ...ROAD_GROUPS.map(({ id, classes, minzoom, widths }) =>
      buildRoadLayer(
        `${id}-roads`,
        buildLine(colors.road, widths, { filter: selectRoads(...classes), minzoom }),
      ),
    ),
    buildStreetLayer(
      'transportation_name',
      'road-names',
      buildLabel(
        colors,
        {
          'symbol-placement': 'line',
          'symbol-spacing': 110,
          'text-size': ['interpolate', ['linear'], ['zoom'], 15, 10, 18, 13],
        },
        { filter: ['!', hasClass('path', 'rail', 'transit', 'service')], minzoom: 13.5 },
      ),
    ),
    buildStreetLayer(
      'place',
      'districts',
      buildLabel(
        colors,
        { 'text-size': 10, 'text-transform': 'uppercase', 'text-letter-spacing': 0.12 },
        { filter: hasClass('suburb', 'quarter', 'neighbourhood'), minzoom: 12, maxzoom: 15 },
      ),
    ),
    buildTownLabels(STREET_SOURCE, colors),
  ];
}

/**
 * Two sources read the same tiles. MapLibre enlarges the world source past its last zoom, which
 * keeps land, water and towns visible in regions that the server has no street tiles for.
 */
export function buildBaseSources({ apiUrl }) {
  const tiles = [`${apiUrl}/tiles/{z}/{x}/{y}.pbf`];
  return {
    [WORLD_SOURCE]: { type: 'vector', tiles, maxzoom: STREET_MIN_ZOOM - 1 },
    [STREET_SOURCE]: {
      type: 'vector',
      tiles,
      minzoom: STREET_MIN_ZOOM,
      maxzoom: SCHEMA_MAX_ZOOM,
    },
  };
}

export function buildBaseLayers({ appearance: { colors }, streetCoverage }) {
  const limitZoom = (layer) => ({
    ...layer,
    maxzoom: Math.min(layer.maxzoom ?? Infinity, streetCoverage.worldMaxZoom),
  });
  return [
    { id: 'land', type: 'background', paint: { 'background-color': colors.land } },
    ...buildWorldLayers(colors).map(limitZoom),
    ...buildStreetLayers(colors),
  ];
}
