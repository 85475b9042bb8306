import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { DeckEditor } from '@/components/editor/DeckEditor';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Spinner } from '@/components/ui/Spinner';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { useEditorLoader } from '@/hooks/editor/useEditorLoader';
import { EditorStoresContext } from '@/hooks/editor/useEditorStores';
import type { RootScreenProps } from '@/navigation/routes';

export function EditorScreen({ navigation, route }: RootScreenProps<'Editor'>): ReactElement {
  const { stores, hasFailed, retryLoad } = useEditorLoader(route.params);

  if (stores) {
    return (
      <EditorStoresContext value={stores}>
        <DeckEditor />
      </EditorStoresContext>
    );
  }

  if (hasFailed) {
    return (
      <Screen>
        <StatusMessage
          icon={TriangleAlert}
          tone="danger"
          title="This deck couldn't be opened"
          message="Nothing has been changed. Try again."
        />
        <ActionBar>
          <Button label="Retry" icon={RefreshCw} onPress={retryLoad} />
          <Button variant="secondary" label="Back" onPress={navigation.goBack} />
        </ActionBar>
      </Screen>
    );
  }

  return (
    <Screen>
      <Spinner label="Opening deck" />
    </Screen>
  );
}
