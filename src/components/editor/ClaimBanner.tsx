import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { TextButton } from '@/components/ui/TextButton';
import { confirmClaim, getVisibleClaim } from '@/deck/factCheck';
import { useDocumentStore } from '@/hooks/editor/useEditorStores';
import { getCurrentSlide } from '@/store/editor/documentStore';

import { FINDING_LABELS } from './labels';

/** Marks the current slide's unchecked statistic or quote. */
export function ClaimBanner(): ReactElement | null {
  const claim = useDocumentStore((state) => getVisibleClaim(getCurrentSlide(state)));
  const updateSlide = useDocumentStore((state) => state.updateSlide);

  if (!claim) return null;
  return (
    <Banner icon={TriangleAlert} tone="warning" message={FINDING_LABELS[claim]}>
      <TextButton
        label="Looks right"
        onPress={() => updateSlide((slide) => confirmClaim(slide, claim))}
      />
    </Banner>
  );
}
