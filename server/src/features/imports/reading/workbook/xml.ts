import {SaxesParser} from 'saxes';

/** These bound the parser's memory, and are far above what a spreadsheet writes. */
const MAX_ELEMENT_LENGTH = 4_000_000;
const MAX_DEPTH = 100;

export interface XmlElement {
  /** Without its namespace prefix. */
  name: string;
  attributes: Record<string, string>;
  children: XmlElement[];
  text: string;
}

export function findChild(element: XmlElement, name: string) {
  return element.children.find(child => child.name === name);
}

export function parseBoolean(text: string | undefined): boolean {
  return text === '1' || text === 'true';
}

/** Yields each element called `elementName`, with its descendants, and retains nothing else. */
export async function* parseElements(
  chunks: AsyncIterable<string>,
  elementName: string,
): AsyncIterable<XmlElement> {
  const parser = new SaxesParser();
  const openElements: XmlElement[] = [];
  const completeElements: XmlElement[] = [];
  let depth = 0;
  let releasedPosition = 0;

  function appendText(text: string) {
    const element = openElements.at(-1);
    if (element) element.text += text;
  }
  parser.on('text', appendText);
  parser.on('cdata', appendText);
  parser.on('opentag', ({name: qualifiedName, attributes}) => {
    depth += 1;
    if (depth > MAX_DEPTH) throw new Error(`XML depth exceeds ${MAX_DEPTH}`);

    const name = qualifiedName.slice(qualifiedName.indexOf(':') + 1);
    const parent = openElements.at(-1);
    if (!parent && name !== elementName) return;
    const element = {name, attributes, children: [], text: ''};
    parent?.children.push(element);
    openElements.push(element);
  });
  parser.on('closetag', () => {
    depth -= 1;
    const element = openElements.pop();
    if (openElements.length > 0) return;
    releasedPosition = parser.position;
    if (element) completeElements.push(element);
  });

  let writtenLength = 0;
  for await (const chunk of chunks) {
    parser.write(chunk);
    writtenLength += chunk.length;
    if (writtenLength - releasedPosition > MAX_ELEMENT_LENGTH)
      throw new Error(`XML element length exceeds ${MAX_ELEMENT_LENGTH}`);
    yield* completeElements.splice(0);
  }
  parser.close();
}
