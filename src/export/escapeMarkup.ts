import { sanitizeText } from '@/deck/text';

const ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };

/** Makes `text` safe as element content or a double-quoted attribute value, in XML and HTML. */
export function escapeMarkup(text: string): string {
  return sanitizeText(text).replace(/[&<>"]/g, (character) => ENTITIES[character]);
}
