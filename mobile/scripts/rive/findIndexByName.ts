/** Rive objects refer to each other by index. */
export function findIndexByName(items: { name?: string }[], name: string): number {
  const index = items.findIndex(item => item.name === name);
  if (index < 0) throw new Error(`Unresolved name "${name}"`);
  return index;
}
