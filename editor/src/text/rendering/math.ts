const MATHML_NAMESPACE = 'http://www.w3.org/1998/Math/MathML';
const ALLOWED_TAG = /^m(row|i|n|o|text|frac|root|sub|sup|subsup|under|over|underover|table|tr|td)$/;

/** A tree is `[tag, ...children]` or a string. Co-editors can store any, so tags are checked. */
function renderTree(tree: unknown): Node | string {
  if (!Array.isArray(tree)) return String(tree);
  const [tag, ...children] = tree;
  const element = document.createElementNS(MATHML_NAMESPACE, ALLOWED_TAG.test(tag) ? tag : 'mrow');
  element.append(...children.map(renderTree));
  return element;
}

export function renderMath(tree: unknown): Element {
  const math = document.createElementNS(MATHML_NAMESPACE, 'math');
  math.setAttribute('displaystyle', 'true');
  math.append(renderTree(tree));
  return math;
}
