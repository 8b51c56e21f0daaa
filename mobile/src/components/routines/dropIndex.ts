/** The index at which the row `index`, dragged by `offset`, has passed half of each neighbor. */
export function getDropIndex(rowHeights: number[], index: number, offset: number): number {
  "worklet";
  const direction = Math.sign(offset);
  let dropIndex = index;
  let remainingDistance = Math.abs(offset);
  while (direction !== 0) {
    const height = rowHeights[dropIndex + direction];
    if (height === undefined || remainingDistance < height / 2) break;
    remainingDistance -= height;
    dropIndex += direction;
  }
  return dropIndex;
}
