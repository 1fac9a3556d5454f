import { getRowPosition, type RowPosition } from "./card-row";

export type SectionRow<Item> =
  | { type: "label"; key: string; title: string }
  | { type: "item"; key: string; item: Item; position: RowPosition };

/** Flattens sorted `items` into list rows: a label, then the run of items that has its title. */
export function groupIntoSections<Item extends { id: string }>(
  items: readonly Item[],
  getTitle: (item: Item) => string,
): SectionRow<Item>[] {
  const sections: { key: string; title: string; items: Item[] }[] = [];
  for (const item of items) {
    const title = getTitle(item);
    const section = sections.at(-1);
    if (section?.title === title) section.items.push(item);
    else sections.push({ key: `label-${item.id}`, title, items: [item] });
  }

  return sections.flatMap(({ items: sectionItems, ...label }) => [
    { type: "label" as const, ...label },
    ...sectionItems.map((item, index) => ({
      type: "item" as const,
      key: item.id,
      item,
      position: getRowPosition(index, sectionItems.length),
    })),
  ]);
}
