const STEP = Math.PI / 8;
/** Two squares, one turned by 45 degrees: their edges cross at this share of the radius. */
const INNER_RADIUS = Math.SQRT1_2 / Math.cos(STEP);

/** Corner `index` of 16, clockwise from the top. A fraction lies on the edge between two. */
function corner(index: number): [number, number] {
  const before = Math.floor(index);
  if (before !== index) {
    const [[x1, y1], [x2, y2]] = [corner(before), corner(before + 1)];
    return [x1 + (x2 - x1) * (index - before), y1 + (y2 - y1) * (index - before)];
  }
  const reach = index % 2 ? INNER_RADIUS : 1;
  return [reach * Math.sin(index * STEP), -reach * Math.cos(index * STEP)];
}

/** An eight-pointed star, or the slice of one that runs clockwise from the top for `share` of the way round. */
export function starPath(x: number, y: number, radius: number, share = 1): string {
  const points = Array.from({ length: Math.ceil(16 * share) }, (_, index) => corner(index));
  if (share < 1) points.push(corner(16 * share), [0, 0]);
  return `M${points.map(([dx, dy]) => `${(x + radius * dx).toFixed(2)} ${(y + radius * dy).toFixed(2)}`).join('L')}Z`;
}
