import { BOLD_FONT, buildNameExpression } from './labels';
import { getPinImageId, PIN_SHADOW_MARGIN } from './pinImage';

export const VENUE_SOURCE = 'venues';
export const PIN_LAYER = 'pins';
export const CLUSTER_LAYER = 'clusters';

const USER_SOURCE = 'user';
const NAME_MIN_ZOOM = 15;

const COUNT = ['get', 'count'];
const IS_CLUSTER = ['!', ['has', 'id']];

function buildPoint({ lat, lng }, properties) {
  return { type: 'Feature', geometry: { type: 'Point', coordinates: [lng, lat] }, properties };
}

export function buildVenueSources({ appearance, pins, clusters, userPosition }) {
  const features = [
    ...pins.map((pin) =>
      buildPoint(pin, {
        id: pin.id,
        name: pin.name,
        image: getPinImageId(pin, appearance),
        count: 1,
      }),
    ),
    ...clusters.map((cluster) => buildPoint(cluster, { count: cluster.count })),
  ];
  return {
    [VENUE_SOURCE]: {
      type: 'geojson',
      data: { type: 'FeatureCollection', features },
      cluster: true,
      clusterMaxZoom: 16,
      clusterMinPoints: 3,
      clusterProperties: { count: ['+', COUNT] },
      clusterRadius: 48,
    },
    [USER_SOURCE]: {
      type: 'geojson',
      data: {
        type: 'FeatureCollection',
        features: userPosition ? [buildPoint(userPosition, {})] : [],
      },
    },
  };
}

export function buildVenueLayers({ appearance: { colors }, selectedId }) {
  return [
    {
      id: 'user-halo',
      type: 'circle',
      source: USER_SOURCE,
      paint: { 'circle-color': colors.position, 'circle-opacity': 0.18, 'circle-radius': 22 },
    },
    {
      id: 'user-dot',
      type: 'circle',
      source: USER_SOURCE,
      paint: {
        'circle-color': colors.position,
        'circle-radius': 6.5,
        'circle-stroke-color': colors.positionOutline,
        'circle-stroke-width': 3,
      },
    },
    {
      id: 'venue-names',
      type: 'symbol',
      source: VENUE_SOURCE,
      filter: ['!', IS_CLUSTER],
      minzoom: NAME_MIN_ZOOM,
      layout: {
        'text-anchor': 'top',
        'text-field': buildNameExpression(''),
        'text-font': BOLD_FONT,
        'text-max-width': 8,
        'text-offset': [0, 0.8],
        'text-size': 11,
      },
      paint: { 'text-color': colors.text, 'text-halo-color': colors.land, 'text-halo-width': 1.5 },
    },
    {
      id: PIN_LAYER,
      type: 'symbol',
      source: VENUE_SOURCE,
      filter: ['!', IS_CLUSTER],
      layout: {
        'icon-allow-overlap': true,
        'icon-anchor': 'bottom',
        'icon-image': ['get', 'image'],
        'icon-offset': [0, PIN_SHADOW_MARGIN],
        'icon-padding': 0,
        'icon-size': ['case', ['==', ['get', 'id'], selectedId ?? ''], 1.3, 1],
      },
    },
    {
      id: CLUSTER_LAYER,
      type: 'circle',
      source: VENUE_SOURCE,
      filter: IS_CLUSTER,
      paint: {
        'circle-color': colors.surface,
        'circle-radius': ['step', COUNT, 14, 10, 16, 100, 19, 1000, 22],
        'circle-stroke-color': colors.cluster,
        'circle-stroke-width': 2.5,
      },
    },
    {
      id: 'cluster-counts',
      type: 'symbol',
      source: VENUE_SOURCE,
      filter: IS_CLUSTER,
      layout: {
        'text-allow-overlap': true,
        'text-field': [
          'step',
          COUNT,
          ['to-string', COUNT],
          10000,
          ['concat', ['round', ['/', COUNT, 1000]], 'k'],
        ],
        'text-font': BOLD_FONT,
        'text-size': 13,
      },
      paint: { 'text-color': colors.text },
    },
  ];
}
