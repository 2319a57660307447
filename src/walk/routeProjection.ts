import type { RoutePoint } from '../model/walk';

export interface ProjectedPoint extends RoutePoint {
  x: number;
  y: number;
}

export interface ProjectionFrame {
  width: number;
  height: number;
  padding: number;
}

function getBounds(values: readonly number[]): { center: number; size: number } {
  const min = values.reduce((a, b) => Math.min(a, b));
  const max = values.reduce((a, b) => Math.max(a, b));
  return { center: (min + max) / 2, size: max - min };
}

/** Centres the route in `frame`, north up, at one scale on both axes so that it keeps its shape. */
export function projectRoute(
  points: readonly RoutePoint[],
  { width, height, padding }: ProjectionFrame,
): ProjectedPoint[] {
  const [origin] = points;
  if (!origin) return [];
  const longitudeScale = Math.cos((origin.lat * Math.PI) / 180);
  // The wrap to ±180° keeps a route that crosses the antimeridian in one piece.
  const getEasting = ({ lon }: RoutePoint) =>
    (((lon - origin.lon + 540) % 360) - 180) * longitudeScale;

  const eastings = getBounds(points.map(getEasting));
  const latitudes = getBounds(points.map(({ lat }) => lat));
  const fitScale = Math.min(
    (width - 2 * padding) / eastings.size,
    (height - 2 * padding) / latitudes.size,
  );
  const scale = Number.isFinite(fitScale) ? fitScale : 0;
  return points.map((point) => ({
    ...point,
    x: width / 2 + (getEasting(point) - eastings.center) * scale,
    y: height / 2 - (point.lat - latitudes.center) * scale,
  }));
}
