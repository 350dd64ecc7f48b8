export interface Point {
  x: number;
  y: number;
}

/** A place, a direction of writing in radians, and the height of the digits there. */
export interface Pose extends Point {
  angle: number;
  height: number;
}

export const distance = (a: Point, b: Point): number => Math.hypot(a.x - b.x, a.y - b.y);

/** The photo's point that lies `x` digit heights along the pose's line and `y` below it. */
export function fromPose(pose: Pose, { x, y }: Point): Point {
  const [cos, sin] = [Math.cos(pose.angle) * pose.height, Math.sin(pose.angle) * pose.height];
  return { x: pose.x + x * cos - y * sin, y: pose.y + x * sin + y * cos };
}

export function toPose(pose: Pose, point: Point): Point {
  const [cos, sin] = [Math.cos(pose.angle) / pose.height, Math.sin(pose.angle) / pose.height];
  const [x, y] = [point.x - pose.x, point.y - pose.y];
  return { x: x * cos + y * sin, y: y * cos - x * sin };
}

/** 1 for equal heights, and towards 0 the more they differ. */
export const likeness = (a: { height: number }, b: { height: number }): number =>
  Math.min(a.height, b.height) / Math.max(a.height, b.height);
