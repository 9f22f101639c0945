import AxeBuilder from "@axe-core/playwright";

export async function seriousFaults(page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)} ${nodes[0].failureSummary}`);
}

/** Runs in the page: the texts that spill out of the screen or their control, or break within a word. */
export function unreadableTexts() {
  const isInRail = (element) =>
    element &&
    (getComputedStyle(element).overflowY === "hidden" && getComputedStyle(element).overflowX === "auto"
      ? true
      : isInRail(element.parentElement));
  const breaksWord = (node) =>
    node.nodeType === Node.TEXT_NODE &&
    [...node.data.matchAll(/[\w$]+([.,]\d+\w?)*/g)].some(({ index, 0: word }) => {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      return new Set([...range.getClientRects()].map(({ top }) => top)).size > 1;
    });
  return [...document.querySelectorAll("[dir=auto]")]
    .filter((text) => text.textContent.trim() && !text.closest("[aria-hidden=true]"))
    .filter((text) => {
      const box = text.getBoundingClientRect();
      const control = text.closest("[role=button], [role=tab], [role=radio], button")?.getBoundingClientRect() ?? box;
      const spills =
        box.right > control.right + 1 ||
        box.bottom > control.bottom + 1 ||
        (!isInRail(text) && (box.left < -1 || box.right > innerWidth + 1));
      return spills || breaksWord(text.firstChild);
    })
    .map((text) => text.textContent);
}
