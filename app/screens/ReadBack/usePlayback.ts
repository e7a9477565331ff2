import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useLifecycleEvent } from '@/hooks/useLifecycleEvent';
import type { PlaybackOptions, ReaderEvent } from '@/services/Reader';
import { useServices } from '@/services/ServicesContext';
import type { Voice } from '@/services/Synthesizer';

const DEFAULT_OPTIONS: PlaybackOptions = { rate: 1, isLooping: false, hasRepeatGap: false };
const START_POSITION = { sentenceIndex: 0, spokenShare: 0 };

type PlaybackState =
  { status: 'stopped' | 'speaking' | 'paused' | 'failed' } | { status: 'gap'; durationMs: number };

export type Playback = ReturnType<typeof usePlayback>;

/** Drives the reader over `sentences`. Speech stops on blur and on backgrounding. */
export function usePlayback(sentences: readonly string[], voice: Voice | null) {
  const { reader } = useServices();
  const [state, setState] = useState<PlaybackState>({ status: 'stopped' });
  const [{ sentenceIndex, spokenShare }, setPosition] = useState(START_POSITION);
  const [options, setOptions] = useState(DEFAULT_OPTIONS);
  const isPlaying = state.status === 'speaking' || state.status === 'gap';

  const stop = useCallback(() => {
    reader.stop();
    setState({ status: 'stopped' });
  }, [reader]);
  useFocusEffect(useCallback(() => stop, [stop]));
  useLifecycleEvent('background', stop);

  const reset = () => {
    stop();
    setPosition(START_POSITION);
  };

  const handleEvent = (event: ReaderEvent) => {
    switch (event.type) {
      case 'boundary':
        setState({ status: 'speaking' });
        setPosition({ sentenceIndex: event.sentenceIndex, spokenShare: 0 });
        break;
      case 'progress':
        setPosition((current) => ({ ...current, spokenShare: event.spokenShare }));
        break;
      case 'gap':
        setState({ status: 'gap', durationMs: event.durationMs });
        setPosition((current) => ({ ...current, spokenShare: 0 }));
        break;
      case 'end':
        reset();
        break;
      case 'interrupted':
        stop();
        break;
      case 'error':
        setState({ status: 'failed' });
    }
  };

  const playFrom = (startIndex: number) => {
    if (!voice) return;
    setState({ status: 'speaking' });
    setPosition({ sentenceIndex: startIndex, spokenShare: 0 });
    reader.speak({ sentences, startIndex, voice, options }, handleEvent);
  };

  const togglePlaying = () => {
    if (isPlaying) {
      reader.pause();
      setState({ status: 'paused' });
    } else if (state.status === 'paused') {
      reader.resume();
      setState({ status: 'speaking' });
    } else {
      playFrom(sentenceIndex);
    }
  };

  const skipSentence = (offset: -1 | 1) => {
    const targetIndex = (sentenceIndex + offset + sentences.length) % sentences.length;
    if (isPlaying) {
      playFrom(targetIndex);
    } else {
      stop();
      setPosition({ sentenceIndex: targetIndex, spokenShare: 0 });
    }
  };

  const updateOptions = (changes: Partial<PlaybackOptions>) => {
    const nextOptions = { ...options, ...changes };
    setOptions(nextOptions);
    reader.setOptions(nextOptions);
  };

  return {
    state,
    isPlaying,
    sentenceIndex,
    spokenShare,
    hasPrevious: options.isLooping || sentenceIndex > 0,
    hasNext: options.isLooping || sentenceIndex < sentences.length - 1,
    options,
    playFrom,
    togglePlaying,
    skipSentence,
    updateOptions,
    stop,
    reset,
  };
}
