import { geoPath, geoTransform } from 'd3-geo';

import { colors } from '../../../src/styles/colors';
import { mapShapeStyle } from '../../../src/styles/mapStyle';
import { projectPosition } from '../../../src/utils/mapCamera';
import basemap from '../izuBasemap.json';

// The basemap is projected once, around a nearby origin that keeps SVG's coordinates precise.
const BASEMAP_ZOOM = 12;
const BASEMAP_ORIGIN = { lat: 34.85, lng: 138.95 };
const SHALLOW_WATER_WIDTHS = [26, 14, 6];

function createPathGenerator(toPoint) {
  return geoPath(
    geoTransform({
      point(lng, lat) {
        const { x, y } = toPoint({ lat, lng });
        this.stream.point(x, y);
      },
    }),
  );
}

const originPoint = projectPosition(BASEMAP_ORIGIN, BASEMAP_ZOOM);
const createBasemapPath = createPathGenerator((position) => {
  const { x, y } = projectPosition(position, BASEMAP_ZOOM);
  return { x: x - originPoint.x, y: y - originPoint.y };
});
const LAND_PATH = createBasemapPath(basemap.land);
const ROAD_PATH = createBasemapPath(basemap.roads);
const RAILWAY_PATH = createBasemapPath(basemap.railways);

/** The coast, roads and railways, with the map's polygons and polylines over them. */
export function MapDrawing({ zoom, toScreenPoint, polygons, polylines, onClick }) {
  const { x, y } = toScreenPoint(BASEMAP_ORIGIN);
  const scale = 2 ** (zoom - BASEMAP_ZOOM);
  const roadWidth = Math.max(0.9, (zoom - 9) * 0.65);
  const createPath = createPathGenerator(toScreenPoint);
  const toLinePath = (positions) =>
    createPath({ type: 'LineString', coordinates: positions.map(({ lat, lng }) => [lng, lat]) });

  return (
    <svg
      aria-hidden
      width="100%"
      height="100%"
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round"
      onClick={onClick}
    >
      <g transform={`translate(${x} ${y}) scale(${scale})`}>
        {SHALLOW_WATER_WIDTHS.map((width) => (
          <path
            key={width}
            d={LAND_PATH}
            stroke={colors.train}
            strokeOpacity={0.028}
            strokeWidth={width / scale}
          />
        ))}
        <path
          d={LAND_PATH}
          fill={colors.mapLand}
          stroke={colors.mapRoad}
          strokeWidth={0.8 / scale}
        />
        <path d={ROAD_PATH} stroke={colors.mapRoad} strokeWidth={roadWidth / scale} />
        <path d={RAILWAY_PATH} stroke={colors.mapRail} strokeWidth={2 / scale} />
      </g>
      {polygons.map(({ id, positions, color }) => (
        <path
          key={id}
          d={`${toLinePath(positions)}Z`}
          fill={color}
          fillOpacity={mapShapeStyle.fillOpacity}
          stroke={color}
          strokeWidth={mapShapeStyle.outlineWidth}
          strokeDasharray="5 6"
        />
      ))}
      {polylines.map(({ id, positions, color, isDashed }) => (
        <path
          key={id}
          d={toLinePath(positions)}
          stroke={color}
          strokeWidth={isDashed ? mapShapeStyle.dashedLineWidth : mapShapeStyle.lineWidth}
          strokeDasharray={isDashed ? '0.1 6' : undefined}
        />
      ))}
    </svg>
  );
}
