import type { LucideIcon } from 'lucide-react-native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Crown from 'lucide-react-native/icons/crown';
import FileX from 'lucide-react-native/icons/file-x';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Hourglass from 'lucide-react-native/icons/hourglass';
import MessageSquareOff from 'lucide-react-native/icons/message-square-off';
import ServerCrash from 'lucide-react-native/icons/server-crash';
import TimerOff from 'lucide-react-native/icons/timer-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import ZapOff from 'lucide-react-native/icons/zap-off';
import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { DAILY_LIMIT_MESSAGE } from '@/constants/messages';
import type { GenerationFailure } from '@/store/generationStore';

const FAILURE_TEXTS: Record<
  GenerationFailure,
  { icon: LucideIcon; title: string; message: string }
> = {
  offline: {
    icon: WifiOff,
    title: 'The connection dropped',
    message: "You're offline. Try again when you are back online.",
  },
  network: {
    icon: CloudOff,
    title: 'The connection failed',
    message: 'We lost contact with the Deckbeam server. Check your connection and try again.',
  },
  timeout: {
    icon: TimerOff,
    title: 'That took too long',
    message: "Your slides weren't ready within a minute. Try again.",
  },
  server: {
    icon: ServerCrash,
    title: 'Our server had a problem',
    message: "This didn't use one of your generations. Try again in a moment.",
  },
  invalidResponse: {
    icon: FileX,
    title: 'The slides came back unreadable',
    message: 'We asked twice and could not use either answer. Try again in a moment.',
  },
  dailyLimit: {
    icon: ZapOff,
    title: DAILY_LIMIT_MESSAGE,
    message: "You've used today's generations. You get more at midnight.",
  },
  rateLimited: {
    icon: Hourglass,
    title: 'Too many requests',
    message: "Deckbeam can't take another request from you just now. Try again later.",
  },
  proRequired: {
    icon: Crown,
    title: 'Long decks need Pro',
    message: "We couldn't confirm your subscription. Restore purchases in Account, then try again.",
  },
  topicRefused: {
    icon: MessageSquareOff,
    title: "We can't write about that",
    message: "Go back and reword your topic. This didn't use one of your generations.",
  },
  unavailable: {
    icon: CloudOff,
    title: 'Temporarily unavailable',
    message: "Our server or the app store isn't answering. Try again in a few minutes.",
  },
  storage: {
    icon: HardDrive,
    title: "Couldn't save your deck",
    message: 'Your phone may be out of storage. Free up some space, then tap Retry.',
  },
};

interface Props {
  failure: GenerationFailure;
  isRegeneration: boolean;
}

export function GenerationFailureMessage({ failure, isRegeneration }: Props): ReactElement {
  return (
    <StatusMessage
      tone={failure === 'dailyLimit' ? 'warning' : 'danger'}
      {...FAILURE_TEXTS[failure]}>
      {failure !== 'storage' && (
        <AppText variant="caption" color="secondaryText" align="center">
          {isRegeneration
            ? 'Your current slides are unchanged.'
            : 'Your topic is saved in My Decks.'}
        </AppText>
      )}
    </StatusMessage>
  );
}
