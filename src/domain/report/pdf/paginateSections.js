// How many blocks accompany a section that must not be alone on a page.
const ATTACHED_BLOCK_COUNT = 4;

function sumHeights(blocks) {
  return blocks.reduce((sum, { height }) => sum + height, 0);
}

/** The height that must share a page with the block at `index`, that block included. */
function getUnbreakableHeight({ blocks }, index, nextSection) {
  const isAttached =
    nextSection?.keepsWithPrevious && blocks.length - index <= ATTACHED_BLOCK_COUNT;
  if (!isAttached) return blocks[index].height;
  return sumHeights([...blocks.slice(index), ...nextSection.blocks]) + nextSection.headHeight;
}

/**
 * Distributes `sections`, each `{ headHeight, blocks: [{ height }], keepsWithPrevious? }`, over
 * pages of `pageHeight`. A section breaks between blocks and repeats its head, which never ends a
 * page. Returns the pages, each an array of `{ section, blocks, isContinued }`.
 */
export function paginateSections(sections, pageHeight) {
  const pages = [[]];
  let usedHeight = 0;

  sections.forEach((section, sectionIndex) => {
    let fragment = null;
    section.blocks.forEach((block, index) => {
      const requiredHeight =
        getUnbreakableHeight(section, index, sections[sectionIndex + 1]) +
        (fragment ? 0 : section.headHeight);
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
  });
  return pages;
}
