import type { LucideIcon } from 'lucide-react-native';
import Brackets from 'lucide-react-native/icons/brackets';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Percent from 'lucide-react-native/icons/percent';
import Quote from 'lucide-react-native/icons/quote';
import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { listFindings, type Finding } from '@/deck/factCheck';
import { useDocumentStore, usePanelStore } from '@/hooks/editor/useEditorStores';

import { FINDING_LABELS } from '../labels';

const FINDING_ICONS: Record<Finding['type'], LucideIcon> = {
  statistic: Percent,
  quote: Quote,
  blank: Brackets,
  missingPhoto: ImagePlus,
};

export function FindingList(): ReactElement {
  const slides = useDocumentStore((state) => state.document.slides);
  const selectSlide = useDocumentStore((state) => state.selectSlide);
  const submitPanel = usePanelStore((state) => state.submitPanel);

  return (
    <>
      <AppText color="secondaryText">
        An AI model can get figures and quotes wrong. Only you see these marks.
      </AppText>
      <ListGroup>
        {slides.flatMap((slide, slideIndex) =>
          listFindings(slide).map(({ type, excerpt }) => (
            <ListRow
              key={`${slide.id}.${type}`}
              icon={FINDING_ICONS[type]}
              label={`Slide ${slideIndex + 1}: ${FINDING_LABELS[type]}`}
              description={excerpt || undefined}
              trailingIcon={ChevronRight}
              onPress={() => submitPanel(() => selectSlide(slideIndex))}
            />
          ))
        )}
      </ListGroup>
    </>
  );
}
