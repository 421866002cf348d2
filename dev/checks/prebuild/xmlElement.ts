import configPlugins from 'expo/config-plugins.js';

/** An element as xml2js represents it: attributes under `$`, and an array of children under each tag name. */
export type XmlElement = Record<string, unknown> & { $?: Record<string, string> };

/** Returns an empty element when the file does not exist or its root element is not `rootTag`. */
export async function readXmlRoot(filePath: string, rootTag: string): Promise<XmlElement> {
  try {
    const document = await configPlugins.XML.readXMLAsync({ path: filePath, fallback: `<${rootTag}/>` });
    return (document[rootTag] || {}) as XmlElement;
  } catch (error) {
    throw new Error(`Malformed XML in ${filePath}`, { cause: error });
  }
}

/** The descendants of `element` at `tagPath`, such as `application/activity`. */
export function selectElements(element: XmlElement, tagPath: string): XmlElement[] {
  let elements = [element];
  for (const tag of tagPath.split('/')) {
    elements = elements.flatMap((parent) => (parent[tag] ?? []) as XmlElement[]);
  }
  return elements;
}

/** Returns an empty string when the attribute is absent. */
export function getAttribute(element: XmlElement, name: string): string {
  return element.$?.[name] ?? '';
}

export function selectAttributes(element: XmlElement, tagPath: string, name: string): string[] {
  return selectElements(element, tagPath).map((descendant) => getAttribute(descendant, name));
}
