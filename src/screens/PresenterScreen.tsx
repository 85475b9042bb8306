import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Maximize from 'lucide-react-native/icons/maximize';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FullScreenSlide } from '@/components/presenter/FullScreenSlide';
import { PresenterTimer } from '@/components/presenter/PresenterTimer';
import { PresenterView } from '@/components/presenter/PresenterView';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { Spinner } from '@/components/ui/Spinner';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { usePresenter } from '@/hooks/presenter/usePresenter';
import type { RootScreenProps } from '@/navigation/routes';
import { SCREEN_MARGIN } from '@/theme';

export function PresenterScreen(screenProps: RootScreenProps<'Presenter'>): ReactElement {
  const presenter = usePresenter(screenProps);
  const { deckDocument, hasLoadFailed, slideIndex, stepSlide } = presenter;

  if (deckDocument && presenter.isFullScreen) {
    return (
      <FullScreenSlide
        deckDocument={deckDocument}
        slideIndex={slideIndex}
        onStep={stepSlide}
        onExit={presenter.exitFullScreen}
      />
    );
  }

  return (
    <Screen>
      <View style={styles.header}>
        <IconButton icon={X} label="End presentation" onPress={presenter.closePresenter} />
        {deckDocument && (
          <>
            <PresenterTimer
              stopwatch={presenter.stopwatch}
              onToggle={presenter.toggleTimer}
              onReset={presenter.resetTimer}
            />
            <IconButton icon={Maximize} label="Full screen" onPress={presenter.enterFullScreen} />
          </>
        )}
      </View>
      {deckDocument && (
        <PresenterView deckDocument={deckDocument} slideIndex={slideIndex} onStep={stepSlide} />
      )}
      {!deckDocument && !hasLoadFailed && <Spinner label="Loading slides" />}
      {hasLoadFailed && (
        <>
          <StatusMessage
            icon={CircleAlert}
            tone="danger"
            title="Couldn't load your slides"
            message="Your deck hasn't changed. Try again, or go back to the editor."
          />
          <ActionBar>
            <Button label="Retry" icon={RefreshCw} onPress={presenter.loadDeck} />
          </ActionBar>
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 8,
    paddingBottom: 12,
  },
});
