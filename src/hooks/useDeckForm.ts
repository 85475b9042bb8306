import { useCallback, useEffect, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';

import { convertTopicToTitle, createPendingDeck, createTopicSlide } from '@/deck/generatedDeck';
import type { LanguageCode } from '@/deck/languages';
import { isProLength } from '@/deck/quota';
import type { DeckAppearance, DeckLength, DeckStyle, SlideContent } from '@/deck/types';
import { createInitialJob, createRetryJob } from '@/store/generationJobs';
import { DEFAULT_ACCENT_HEX } from '@/theme';
import { topicSchema } from '@/validation/inputSchemas';

import {
  useAppContainer,
  useConnectivityStore,
  useEntitlementStore,
  useSettingsStore,
} from './useAppContainer';
import { useProGate } from './useProGate';
import { useStartGeneration } from './useStartGeneration';

const PREVIEW_PLACEHOLDER = 'Your topic appears here';

interface DeckForm {
  topicText: string;
  topicErrorMessage: string | undefined;
  length: DeckLength;
  appearance: DeckAppearance;
  previewSlide: SlideContent;
  isPro: boolean;
  isOnline: boolean;
  canGenerate: boolean;
  setTopicText(text: string): void;
  setStyle(style: DeckStyle): void;
  setLanguage(language: LanguageCode): void;
  setAccentHex(accentHex: string): void;
  selectLength(length: DeckLength): void;
  generateDeck(): Promise<void>;
}

/** Like `useState`, but the value is reset whenever `defaultValue` changes. */
function useStateWithDefault<Value>(defaultValue: Value): [Value, (value: Value) => void] {
  const [value, setValue] = useState(defaultValue);
  const [previousDefault, setPreviousDefault] = useState(defaultValue);
  if (defaultValue !== previousDefault) {
    setPreviousDefault(defaultValue);
    setValue(defaultValue);
  }
  return [value, setValue];
}

export function useDeckForm(): DeckForm {
  const { services, deckRepository, generationStore } = useAppContainer();
  const isPro = useEntitlementStore((state) => state.isPro);
  const isOnline = useConnectivityStore((state) => state.isOnline);
  const defaultStyle = useSettingsStore((state) => state.settings.defaultStyle);
  const defaultLanguage = useSettingsStore((state) => state.settings.defaultLanguage);
  const requirePro = useProGate();
  const startGeneration = useStartGeneration();

  const [topicText, setTopicText] = useState('');
  const [length, setLength] = useState<DeckLength>('medium');
  const [accentHex, setAccentHex] = useState(DEFAULT_ACCENT_HEX);
  const [style, setStyle] = useStateWithDefault(defaultStyle);
  const [language, setLanguage] = useStateWithDefault(defaultLanguage);
  const { data: topic, error: topicError } = topicSchema.safeParse(topicText);

  const appearance = useMemo(
    () => ({ title: '', language, style, accentHex }),
    [language, style, accentHex]
  );
  const previewTitle = convertTopicToTitle(topicText) || PREVIEW_PLACEHOLDER;
  const previewSlide = useMemo(() => createTopicSlide(previewTitle), [previewTitle]);

  // The topic survives Cancel and failure. It is cleared once it has become a deck.
  useEffect(
    () =>
      generationStore.subscribe(({ status, job }) => {
        const isNewDeck = status === 'succeeded' && job !== null && !job.isRegeneration;
        if (isNewDeck && job.deck.topic === topic) setTopicText('');
      }),
    [generationStore, topic]
  );

  const selectLength = useCallback(
    (selectedLength: DeckLength) => {
      if (isProLength(selectedLength)) requirePro('longDeck', () => setLength(selectedLength));
      else setLength(selectedLength);
    },
    [requirePro]
  );

  async function generateDeck(): Promise<void> {
    if (!topic) return;
    Keyboard.dismiss();
    const options = { topic, language, style, length, accentHex };
    // Repeating the topic of a failed deck continues that deck instead of listing a second one.
    const failedDeck = await deckRepository.findUnfinishedDeck(topic).catch(() => null);
    if (failedDeck) {
      startGeneration(createRetryJob({ ...failedDeck, ...options }, deckRepository));
    } else {
      const deck = createPendingDeck(options, services.createId(), new Date());
      startGeneration(createInitialJob(deck, deckRepository));
    }
  }

  return {
    topicText,
    topicErrorMessage: topicError?.issues[0].message,
    length,
    appearance,
    previewSlide,
    isPro,
    isOnline,
    canGenerate: isOnline && topic !== undefined,
    setTopicText,
    setStyle,
    setLanguage,
    setAccentHex,
    selectLength,
    generateDeck,
  };
}
