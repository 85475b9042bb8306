import { FIELD_PROMPTS } from './fieldPrompts';
import { getFieldTexts, listEditableFields, type SlideField } from './slideText';
import type { ClaimType, Slide, SlideLayout } from './types';

/** Matches "[00]%" and "[customer name]", but not the citation "[3]", "[sic]" or "[…]". */
const BLANK_PATTERN = /[[［](?!(?:[1-9]\d*|sic|…|\.{3})[\]］])[^[\]［］\n]+[\]］][%％٪]?/g;

/** The editor shows a prompt in an empty field, but the audience would see nothing there. */
const MAIN_FIELDS: Partial<Record<SlideLayout, SlideField>> = {
  bigStat: 'statValue',
  quote: 'quoteText',
};

/** Something on a slide that the presenter should look at before the talk. */
export interface Finding {
  type: ClaimType | 'blank' | 'missingPhoto';
  /** The slide's text that the finding is about. */
  excerpt: string;
}

function findBlanks(text: string): string[] {
  return text.match(BLANK_PATTERN) ?? [];
}

/** Returns the unchecked claim that the slide's layout shows. A blank figure claims nothing. */
export function getVisibleClaim({ layout, statValue, uncheckedClaims }: Slide): ClaimType | null {
  if (layout === 'quote' && uncheckedClaims.includes('quote')) return 'quote';
  const showsFigure = layout === 'bigStat' && findBlanks(statValue ?? '').length === 0;
  return showsFigure && uncheckedClaims.includes('statistic') ? 'statistic' : null;
}

export function confirmClaim(slide: Slide, claim: ClaimType): Slide {
  if (!slide.uncheckedClaims.includes(claim)) return slide;
  return { ...slide, uncheckedClaims: slide.uncheckedClaims.filter((other) => other !== claim) };
}

function collectFindings(slide: Slide): Finding[] {
  const findings: Finding[] = [];
  const claim = getVisibleClaim(slide);
  if (claim === 'statistic') {
    findings.push({ type: claim, excerpt: [slide.statValue, slide.statLabel].join(' ').trim() });
  } else if (claim === 'quote') {
    findings.push({ type: claim, excerpt: slide.quoteText ?? '' });
  }

  const blanks = listEditableFields(slide.layout)
    .flatMap((field) => getFieldTexts(slide, field))
    .flatMap(findBlanks);
  const mainField = MAIN_FIELDS[slide.layout];
  if (mainField && !slide[mainField]) blanks.push(FIELD_PROMPTS[mainField]);
  if (blanks.length > 0) findings.push({ type: 'blank', excerpt: [...new Set(blanks)].join(', ') });

  if (slide.layout === 'photoSplit' && !slide.photoUri) {
    findings.push({ type: 'missingPhoto', excerpt: slide.photoKeyword ?? slide.heading });
  }
  return findings;
}

// The deck's findings are counted on each keystroke, which changes only one slide.
const findingsCache = new WeakMap<Slide, Finding[]>();

export function listFindings(slide: Slide): Finding[] {
  let findings = findingsCache.get(slide);
  if (!findings) {
    findings = collectFindings(slide);
    findingsCache.set(slide, findings);
  }
  return findings;
}

export function countFindings(slides: Slide[]): number {
  return slides.reduce((count, slide) => count + listFindings(slide).length, 0);
}
