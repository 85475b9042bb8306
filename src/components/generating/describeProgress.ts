import type { GenerationProgress } from '@/api/generationStream';

/** Names the first section that has a slide beyond the first `finishedSlideCount`. */
export function describeProgress(
  sections: GenerationProgress['sections'],
  finishedSlideCount: number
): { label: string; detail: string } {
  if (sections.length === 0) {
    return { label: 'Planning your deck', detail: 'Finding the story in your topic' };
  }

  const sectionIndex = sections.findIndex((section) =>
    section.slides.some((slide) => slide.position >= finishedSlideCount)
  );
  if (sectionIndex === -1) return { label: 'Finishing up', detail: 'Every slide is written' };

  return {
    label: `Writing section ${sectionIndex + 1} of ${sections.length}`,
    detail: sections[sectionIndex].title,
  };
}
