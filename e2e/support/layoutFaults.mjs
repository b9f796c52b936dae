/** Runs in the page. Names the text that is cut off, spills out of its box or lies on other text. */
export function findLayoutFaults() {
  const SLACK = 1;
  const top =
    document.querySelector("[data-testid=overlay]") ??
    [...document.querySelectorAll("[role=main]")].find((screen) => screen.checkVisibility());

  const ancestorsOf = (element) => [
    element,
    ...(element === top ? [] : ancestorsOf(element.parentElement)),
  ];
  const scrolls = (element) => getComputedStyle(element).overflowY === "auto";

  const scrollsSideways = (element) => getComputedStyle(element).overflowX === "auto";

  const linesOf = (node) => {
    const range = document.createRange();
    // Spaces hang past the end of a wrapped line, so each word is measured alone.
    return [...node.data.matchAll(/\S+/g)].flatMap(({ 0: word, index }) => {
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      return [...range.getClientRects()];
    });
  };

  // The + button floats over the list, and a few one-line previews end in an ellipsis, by design.
  const isExempt = (element) =>
    element.closest("option, [data-testid=add-repair]") ||
    getComputedStyle(element).textOverflow === "ellipsis";

  const words = [...top.querySelectorAll("*")]
    .filter((element) => !isExempt(element))
    .flatMap((element) =>
      [...element.childNodes].filter((node) => node.nodeType === Node.TEXT_NODE),
    )
    .flatMap((node) => {
      const ancestors = ancestorsOf(node.parentElement);
      const scroller = ancestors.findIndex(scrolls);
      return linesOf(node).map((box) => ({ node, box, ancestors, scroller }));
    });

  const spills = ({ box, ancestors, scroller }) =>
    ancestors.some((ancestor, depth) => {
      const frame = ancestor.getBoundingClientRect();
      const isWide =
        (box.left < frame.left - SLACK || box.right > frame.right + SLACK) &&
        !ancestors.slice(0, depth + 1).some(scrollsSideways);
      const isTall = box.top < frame.top - SLACK || box.bottom > frame.bottom + SLACK;
      return frame.width > 0 && (isWide || (isTall && (scroller < 0 || depth < scroller)));
    });

  const overlap = (a, b) =>
    a.node !== b.node &&
    a.ancestors[a.scroller] === b.ancestors[b.scroller] &&
    Math.min(a.box.right, b.box.right) - Math.max(a.box.left, b.box.left) > SLACK &&
    Math.min(a.box.bottom, b.box.bottom) - Math.max(a.box.top, b.box.top) > SLACK;

  const costs = [...top.querySelectorAll("input[inputmode=decimal]")];
  return [
    ...(words.length === 0 ? ["no text"] : []),
    ...(top.getBoundingClientRect().height > innerHeight ? ["taller than the window"] : []),
    ...words.filter(spills).map(({ node }) => `clipped: ${node.data}`),
    ...words
      .filter((a) => words.some((b) => overlap(a, b)))
      .map(({ node }) => `overlaps: ${node.data}`),
    ...costs
      .filter((input) => input.scrollWidth > input.clientWidth)
      .map(({ value }) => `cut: ${value}`),
  ];
}
