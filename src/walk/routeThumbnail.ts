import { hasRoute, type RoutePoint } from '../model/walk';
import { projectRoute } from './routeProjection';

/** Part of the stored format: saved thumbnails are paths in a square of this size. */
export const THUMBNAIL_SIZE = 100;
const MAX_POINT_COUNT = 48;

/** A short SVG path, stored on the walk so that History reads no route points. */
export function createRouteThumbnail(points: readonly RoutePoint[]): string | null {
  if (!hasRoute(points)) return null;
  const stride = Math.ceil(points.length / MAX_POINT_COUNT);
  const sampledPoints = points.filter(
    (_, index) => index % stride === 0 || index === points.length - 1,
  );
  const frame = { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, padding: 0 };
  return projectRoute(sampledPoints, frame)
    .map(({ x, y, segmentIndex }, index) => {
      const command = sampledPoints[index - 1]?.segmentIndex === segmentIndex ? 'L' : 'M';
      return `${command}${Math.round(x)} ${Math.round(y)}`;
    })
    .join('');
}
