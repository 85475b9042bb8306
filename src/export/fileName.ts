import { strToU8 } from 'fflate';
import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { normalizeLine } from '@/deck/text';

const DEFAULT_BASE_NAME = 'Presentation';
/** File systems allow 255 bytes. The rest is for a suffix such as " (1)" that a recipient adds. */
const MAX_FILE_NAME_BYTES = 240;

const SEPARATOR_PATTERN = /[/\\:|]/g;
// Windows forbids the punctuation, except for the caret, which java.net.URI rejects on Android
// like square brackets. Direction controls can disguise a file's extension.
const FORBIDDEN_CHARACTER_PATTERN = /[*?"<>^\u200E\u200F\u202A-\u202E\u2066-\u2069]/g;
const OUTER_PUNCTUATION_PATTERN = /^[\s.-]+|[\s.-]+$/g;
const MEANINGFUL_CHARACTER_PATTERN = /[\p{L}\p{N}\p{Extended_Pictographic}]/u;
const WINDOWS_DEVICE_NAME_PATTERN = /^(con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i;

/** Returns a name for the deck's file that iOS, Android, macOS and Windows all accept. */
export function buildExportFileName(title: string, extension: 'pptx' | 'pdf'): string {
  const suffix = `.${extension}`;
  const cleanTitle = normalizeLine(title.replace(FORBIDDEN_CHARACTER_PATTERN, ''))
    .replace(/ ?: /g, ' - ')
    .replace(SEPARATOR_PATTERN, '-')
    .replaceAll('[', '(')
    .replaceAll(']', ')')
    .replace(OUTER_PUNCTUATION_PATTERN, '')
    .replace(WINDOWS_DEVICE_NAME_PATTERN, '$1_');
  const baseName = truncateToByteLength(cleanTitle, MAX_FILE_NAME_BYTES - suffix.length).replace(
    OUTER_PUNCTUATION_PATTERN,
    ''
  );
  return (MEANINGFUL_CHARACTER_PATTERN.test(baseName) ? baseName : DEFAULT_BASE_NAME) + suffix;
}

function truncateToByteLength(text: string, maxByteLength: number): string {
  let prefix = '';
  let byteLength = 0;
  for (const grapheme of splitGraphemes(text)) {
    // iOS decomposes file names, which triples the length of a Hangul syllable.
    byteLength += strToU8(grapheme.normalize('NFD')).length;
    if (byteLength > maxByteLength) break;
    prefix += grapheme;
  }
  return prefix;
}
