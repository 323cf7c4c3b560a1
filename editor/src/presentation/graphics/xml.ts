export function ensureChild(parent: Element, localName: string): Element {
  const child = [...parent.children].find((element) => element.localName === localName);
  return child ?? parent.appendChild(parent.ownerDocument.createElement(localName));
}

export function parseXml(xml: string): Element {
  return new DOMParser().parseFromString(xml, 'application/xml').documentElement;
}

export function serializeXml(element: Element): string {
  return new XMLSerializer().serializeToString(element);
}
