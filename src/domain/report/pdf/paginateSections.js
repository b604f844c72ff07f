/**
 * Distributes `sections`, each `{ headHeight, blocks: [{ height }] }`, over pages of `pageHeight`.
 * A section breaks between blocks and repeats its head, which never ends a page. Returns the
 * pages, each an array of `{ section, blocks, isContinued }`.
 */
export function paginateSections(sections, pageHeight) {
  const pages = [[]];
  let usedHeight = 0;

  for (const section of sections) {
    let fragment = null;
    section.blocks.forEach((block, index) => {
      const requiredHeight = block.height + (fragment ? 0 : section.headHeight);
      if (usedHeight > 0 && usedHeight + requiredHeight > pageHeight) {
        pages.push([]);
        usedHeight = 0;
        fragment = null;
      }
      if (!fragment) {
        fragment = { section, blocks: [], isContinued: index > 0 };
        pages.at(-1).push(fragment);
        usedHeight += section.headHeight;
      }
      fragment.blocks.push(block);
      usedHeight += block.height;
    });
  }
  return pages;
}
