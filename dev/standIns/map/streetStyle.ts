import type { ExpressionSpecification, LayerSpecification, StyleSpecification } from 'maplibre-gl';

export const LAND_COLOR = '#ECEEF2';

const SOURCE = 'streets';

function matchKind(kind: string): ExpressionSpecification {
  return ['==', ['get', 'kind'], kind];
}

function createFillLayer(kind: string, color: string): LayerSpecification {
  return {
    id: kind,
    type: 'fill',
    source: SOURCE,
    filter: matchKind(kind),
    paint: { 'fill-color': color },
  };
}

/** `width` applies at zoom 13. */
function createLineLayer(kind: string, color: string, width: number): LayerSpecification {
  return {
    id: `${kind}-${color}`,
    type: 'line',
    source: SOURCE,
    filter: matchKind(kind),
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: {
      'line-color': color,
      'line-width': ['interpolate', ['exponential', 1.5], ['zoom'], 9, 0, 13, width, 18, width * 6],
    },
  };
}

/** Without `glyphs`, labels use the browser's fonts and nothing is downloaded. */
export function createStreetStyle(streets: GeoJSON.FeatureCollection): StyleSpecification {
  return {
    version: 8,
    sources: { [SOURCE]: { type: 'geojson', data: streets } },
    layers: [
      createFillLayer('park', '#D3E8D0'),
      createFillLayer('water', '#BBDCF4'),
      createLineLayer('minor', '#FFFFFF', 2.2),
      createLineLayer('major', '#D5D9E2', 8),
      createLineLayer('major', '#FFFFFF', 6),
      {
        id: 'names',
        type: 'symbol',
        source: SOURCE,
        minzoom: 13,
        filter: matchKind('major'),
        layout: {
          'symbol-placement': 'line',
          'symbol-spacing': 420,
          'text-field': ['get', 'name'],
          'text-font': ['Poppins_400Regular'],
          'text-size': 11,
        },
        paint: { 'text-color': '#7A8091', 'text-halo-color': '#FFFFFF', 'text-halo-width': 1.5 },
      },
    ],
  };
}
