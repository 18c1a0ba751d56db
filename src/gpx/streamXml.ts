import { EntityDecoder } from '@nodable/entities';
import { Parser } from 'saxen';

import { GpxError } from './gpxError';
import type { TimeSlicer } from './timeSlicer';

export const MIN_CHUNK_BYTES = 16_384;
const MAX_DEPTH = 100;
const TAG_START_BYTE = '<'.charCodeAt(0);
const GPX_START_TAG = /^<([\w.-]+:)?gpx\b/;
/** XML allows whitespace around an attribute's `=`, but the parser drops such an attribute. */
const SPACED_COORDINATE_ATTRIBUTE = /\b(lat|lon)(?:\s+=\s*|=\s+)(?=["'])/g;

/** `path` joins the local names from the root element on, as in `gpx/trk/name`. */
export interface XmlVisitor {
  visitElement(path: string, getAttributes: () => Record<string, string>): void;
  /** Receives the content of the `name` elements, possibly in several parts. */
  visitNameText(path: string, text: string): void;
}

export interface StreamOptions {
  slicer: TimeSlicer;
  /** Receives the share of the bytes that is parsed, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

/** A chunk ends before a `<`, so that it splits no character and no attribute value. */
function findChunkEnd(bytes: Uint8Array, minEnd: number): number {
  const index = bytes.indexOf(TAG_START_BYTE, minEnd);
  return index === -1 ? bytes.length : index;
}

/** Parses `bytes` as UTF-8. Rejects with a GpxError unless they are a complete XML document with a `gpx` root. */
export async function streamXml(
  bytes: Uint8Array,
  visitor: XmlVisitor,
  { slicer, onProgress }: StreamOptions,
): Promise<void> {
  const textDecoder = new TextDecoder();
  const entityDecoder = new EntityDecoder();
  const parser = new Parser();
  const ancestorPaths: string[] = [];
  let path = '';
  let isInName = false;
  let elementCount = 0;

  parser.on('openTag', (qualifiedName, getAttributes) => {
    const name = qualifiedName.slice(qualifiedName.indexOf(':') + 1);
    if (elementCount === 0 && name !== 'gpx') throw new GpxError('notGpx');
    if (ancestorPaths.length >= MAX_DEPTH) throw new GpxError('damaged');
    elementCount += 1;
    ancestorPaths.push(path);
    path = path ? `${path}/${name}` : name;
    isInName = name === 'name';
    visitor.visitElement(path, getAttributes);
  });
  parser.on('closeTag', () => {
    path = ancestorPaths.pop() ?? '';
    isInName = false;
  });
  parser.on('text', (text) => {
    if (isInName) visitor.visitNameText(path, entityDecoder.decode(text));
  });
  parser.on('cdata', (text) => {
    if (isInName) visitor.visitNameText(path, text);
  });
  parser.on('attention', (declaration) => {
    if (declaration.includes('<!ENTITY')) throw new GpxError('damaged');
  });
  parser.on('error', (_error, getContext) => {
    const isGpx = elementCount > 0 || GPX_START_TAG.test(getContext().data);
    throw new GpxError(isGpx ? 'damaged' : 'notGpx');
  });

  let start = 0;
  let chunkBytes = MIN_CHUNK_BYTES;
  while (start < bytes.length) {
    const end = findChunkEnd(bytes, start + chunkBytes);
    const previousElementCount = elementCount;
    const chunk = textDecoder.decode(bytes.subarray(start, end));
    parser.write(chunk.replace(SPACED_COORDINATE_ATTRIBUTE, '$1='));
    // Each write rescans an unfinished token, such as a long comment, so a fixed size would take quadratic time.
    chunkBytes =
      elementCount > previousElementCount ? MIN_CHUNK_BYTES : 2 * chunkBytes;
    start = end;
    onProgress?.(end / bytes.length);
    await slicer.yieldIfDue();
  }
  parser.end();
  if (elementCount === 0) throw new GpxError('notGpx');
}
