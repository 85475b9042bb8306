import type { Finding } from '@/deck/factCheck';
import type { SlideField, TextTarget } from '@/deck/slideText';

const FIELD_LABELS: Record<SlideField, string> = {
  heading: 'Heading',
  subheading: 'Subheading',
  points: 'Point',
  statValue: 'Figure',
  statLabel: 'Figure label',
  quoteText: 'Quote',
  quoteAuthor: 'Author',
  speakerNotes: 'Speaker notes',
};

export const FINDING_LABELS: Record<Finding['type'], string> = {
  statistic: 'Check this figure',
  quote: 'Check this quote',
  blank: 'Fill in the blank',
  missingPhoto: 'Add a photo',
};

export function getTargetLabel({ field, index }: TextTarget): string {
  return field === 'points' ? `${FIELD_LABELS.points} ${index + 1}` : FIELD_LABELS[field];
}

/** Returns the accessible name of the button that starts editing `text`. */
export function getEditButtonLabel(target: TextTarget, text: string): string {
  const name = getTargetLabel(target).toLowerCase();
  return text === '' ? `Add ${name}` : `Edit ${name}: ${text}`;
}
