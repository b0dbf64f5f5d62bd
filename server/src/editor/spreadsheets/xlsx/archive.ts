import { SaxesParser } from 'saxes';
import yauzl, { type Entry } from 'yauzl';
import { ApiError } from '../../../common/api-error.ts';
import { BYTES_PER_MEGABYTE, MAX_EXPANDED_BYTES } from '../limits.ts';

/** Element names come without their namespace prefix. */
interface XmlVisitor {
  onOpen?(name: string, attributes: Record<string, string>): void;
  /** `text` is the character data since the last opening tag. */
  onClose?(name: string, text: string): void;
}

export interface Archive {
  /** Streams one XML entry through `visitor`. An absent entry has no elements. */
  visitXml(entryName: string, visitor: XmlVisitor): Promise<void>;
}

function removePrefix(name: string): string {
  return name.slice(name.indexOf(':') + 1);
}

function createXmlParser(visitor: XmlVisitor): SaxesParser {
  const parser = new SaxesParser();
  let text = '';
  const appendText = (chunk: string): void => {
    text += chunk;
  };
  parser.on('text', appendText);
  parser.on('cdata', appendText);
  parser.on('opentag', ({ name, attributes }) => {
    text = '';
    visitor.onOpen?.(removePrefix(name), attributes);
  });
  parser.on('closetag', ({ name }) => visitor.onClose?.(removePrefix(name), text));
  return parser;
}

/**
 * Checks the declared sizes before anything is inflated. An archive cannot understate them:
 * yauzl fails a stream as soon as it exceeds the size of its entry.
 */
export async function openArchive(bytes: Buffer): Promise<Archive> {
  const zipFile = await yauzl.fromBufferPromise(bytes, { validateEntrySizes: true });
  const entryByName = new Map<string, Entry>();
  let expandedBytes = 0;
  for await (const entry of zipFile.eachEntry()) {
    entryByName.set(entry.fileName, entry);
    expandedBytes += entry.uncompressedSize;
  }
  if (expandedBytes > MAX_EXPANDED_BYTES) {
    const message = `The workbook is over ${MAX_EXPANDED_BYTES / BYTES_PER_MEGABYTE} MB once uncompressed. Split it into smaller files.`;
    throw new ApiError('payload_too_large', message);
  }

  return {
    async visitXml(entryName, visitor) {
      const entry = entryByName.get(entryName);
      if (!entry) return;
      const parser = createXmlParser(visitor);
      const decoder = new TextDecoder('utf-8', { fatal: true });
      for await (const chunk of await zipFile.openReadStreamPromise(entry)) {
        parser.write(decoder.decode(chunk, { stream: true }));
      }
      parser.close();
    },
  };
}
