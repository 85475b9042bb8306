import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';

import { GenerationFailureMessage } from '@/components/generating/GenerationFailureMessage';
import { GenerationProgressView } from '@/components/generating/GenerationProgressView';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { TitleBar } from '@/components/ui/TitleBar';
import { useGeneration } from '@/hooks/useGeneration';
import type { RootScreenProps } from '@/navigation/routes';

export function GeneratingScreen({ navigation }: RootScreenProps<'Generating'>): ReactElement {
  const { job, failure, sections, visibleSlides, canCancel, retryJob } = useGeneration();
  const needsNewTopic = failure === 'topicRefused';

  return (
    <Screen>
      <TitleBar prefix="Writing your" emphasis="slides" />
      {job && failure && (
        <>
          <GenerationFailureMessage failure={failure} isRegeneration={job.isRegeneration} />
          <ActionBar>
            <Button
              variant={needsNewTopic ? 'secondary' : 'primary'}
              label="Retry"
              icon={RefreshCw}
              onPress={retryJob}
            />
            <Button
              variant={needsNewTopic ? 'primary' : 'secondary'}
              label="Back"
              onPress={navigation.goBack}
            />
          </ActionBar>
        </>
      )}
      {job && !failure && (
        <>
          <GenerationProgressView
            deck={job.deck}
            sections={sections}
            visibleSlides={visibleSlides}
          />
          <ActionBar>
            <Button
              variant="secondary"
              label="Cancel"
              disabled={!canCancel}
              onPress={navigation.goBack}
            />
          </ActionBar>
        </>
      )}
    </Screen>
  );
}
