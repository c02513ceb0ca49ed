export const PAGE_SIZE = 30;

/** Returns the offset of the page after the one at `offset`, or undefined after the last page. */
export function getNextOffset(offset: number, totalCount: number): number | undefined {
  return offset + PAGE_SIZE < totalCount ? offset + PAGE_SIZE : undefined;
}

/** An item created between two page loads shifts the offsets, so two pages can hold one item. */
export function mergePages<Item extends { id: string }>(pages: Item[][]): Item[] {
  return [...new Map(pages.flat().map((item) => [item.id, item])).values()];
}
