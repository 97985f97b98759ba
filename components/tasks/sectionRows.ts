export interface SectionRow<Section extends string> {
  id: Section;
  section: Section;
}

/** Inserts a row before the first item of each section. The items keep their identity. */
export function insertSectionRows<Item, Section extends string>(
  items: Item[],
  getSection: (item: Item) => Section,
): (Item | SectionRow<Section>)[] {
  const sections = items.map(getSection);
  return items.flatMap((item, index) => {
    const section = getSection(item);
    return sections.indexOf(section) === index ? [{ id: section, section }, item] : [item];
  });
}

export function getRowType(row: object): 'section' | 'item' {
  return 'section' in row ? 'section' : 'item';
}
