import Camera from 'lucide-react-native/icons/camera';
import ImageOff from 'lucide-react-native/icons/image-off';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useDocumentStore, usePanelStore, usePhotoStore } from '@/hooks/editor/useEditorStores';
import { getCurrentSlide } from '@/store/editor/documentStore';

export function PhotoActions(): ReactElement {
  const slide = useDocumentStore(getCurrentSlide);
  const setPhoto = useDocumentStore((state) => state.setPhoto);
  const pickPhoto = usePhotoStore((state) => state.pickPhoto);
  const submitPanel = usePanelStore((state) => state.submitPanel);

  return (
    <ListGroup>
      <ListRow
        icon={Images}
        label="Choose from gallery"
        onPress={() => submitPanel(() => pickPhoto('gallery'))}
      />
      <ListRow
        icon={Camera}
        label="Take a photo"
        onPress={() => submitPanel(() => pickPhoto('camera'))}
      />
      {slide.photoUri !== null && (
        <ListRow
          isDestructive
          icon={ImageOff}
          label="Remove photo"
          onPress={() => submitPanel(() => setPhoto(slide.id, null))}
        />
      )}
    </ListGroup>
  );
}
