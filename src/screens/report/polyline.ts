import { line } from 'd3-shape';

export interface Point {
  x: number;
  y: number;
}

export const getX = ({ x }: Point) => x;
export const getY = ({ y }: Point) => y;

const drawLine = line(getX, getY).digits(1);

/** One SVG path with a subpath for each polyline. A single point is a dot under a round cap. */
export function createPolylinePath(polylines: readonly Point[][]): string {
  return polylines.map((points) => drawLine(points)).join('');
}
