import { createStore } from 'zustand/vanilla';

import { LiveTranscript } from '@/domain/recite/LiveTranscript';
import type { RunSetup } from '@/domain/recite/RunSetup';
import { type Hint, listHintedIndexes } from '@/domain/recite/hints';
import { isSilentRun } from '@/domain/scoring/isSilentRun';
import { scoreRecitation } from '@/domain/scoring/scoreRecitation';
import { getElapsedMs } from '@/domain/stopwatch';
import type { RecognizerEvent } from '@/services/Recognizer';
import type { Services } from '@/services/Services';
import type { Stores } from '@/stores/createStores';

import { INITIAL_RUN_STATE, isIdle, isMicrophoneOn } from './runState';

interface Run {
  id: string;
  startedAt: string;
  setup: RunSetup;
  transcript: LiveTranscript;
}

/** Takes a recitation from Start to storage. A command in the wrong phase is ignored. */
export class RunController {
  /** Components select single fields, so a volume event or a word renders only its own views. */
  readonly store = createStore(() => INITIAL_RUN_STATE);
  private run: Run | null = null;
  /** The recognizer is shared, so a covered screen must not abort another screen's run. */
  private ownsRecognizer = false;

  constructor(
    private readonly services: Pick<Services, 'recognizer' | 'haptics' | 'createId'>,
    private readonly library: Stores['library'],
  ) {}

  start = (setup: RunSetup): void => {
    if (!isIdle(this.state.phase)) return;
    this.run = {
      id: this.services.createId(),
      startedAt: new Date().toISOString(),
      setup,
      transcript: new LiveTranscript(setup),
    };
    this.startListening(this.run);
  };

  resume = (): void => {
    if (this.run && this.state.phase === 'interrupted') this.startListening(this.run);
  };

  /** The run is scored at the recognizer's `end` event, after its last words. */
  stop = (): void => {
    if (!isMicrophoneOn(this.state.phase)) return;
    this.pauseClock();
    this.store.setState({ phase: 'scoring' });
    this.services.recognizer.stop();
  };

  interrupt = (): void => {
    if (!this.run || !isMicrophoneOn(this.state.phase)) return;
    this.services.recognizer.abort();
    this.store.setState({ errorCause: 'interrupted' });
    this.handleEnd(this.run);
  };

  /** Scores an interrupted run, or repeats a failed save. */
  score = (): void => {
    const { phase } = this.state;
    const canScore = phase === 'interrupted' || phase === 'saveFailed';
    if (this.run && canScore) void this.saveRun(this.run);
  };

  discard = (): void => {
    if (this.ownsRecognizer) this.services.recognizer.abort();
    this.ownsRecognizer = false;
    this.run = null;
    this.store.setState(INITIAL_RUN_STATE);
  };

  addHint = (hint: Hint): void => {
    this.store.setState({ hints: [...this.state.hints, hint] });
  };

  private get state() {
    return this.store.getState();
  }

  private startListening(run: Run): void {
    const { parsedText, wordRange, locale } = run.setup;
    const nextWordIndex = this.state.position?.nextWordIndex ?? wordRange.start;
    const expectedWords = parsedText.words.slice(nextWordIndex, wordRange.end);
    this.store.setState({ phase: 'starting', errorCause: null });
    this.services.haptics.play('impact');
    this.ownsRecognizer = true;
    this.services.recognizer.start({ locale, expectedWords }, (event) =>
      this.handleEvent(run, event),
    );
  }

  private handleEvent(run: Run, event: RecognizerEvent): void {
    const { setState } = this.store;
    switch (event.type) {
      case 'start':
        if (this.state.phase !== 'starting') break;
        setState({
          phase: 'listening',
          stopwatch: { ...this.state.stopwatch, runningSinceMs: Date.now() },
          silentSinceMs: Date.now(),
        });
        break;
      case 'result': {
        const hasNewWords = run.transcript.hasNewWords(event);
        const position = run.transcript.applyUpdate(event);
        if (hasNewWords) setState({ position, silentSinceMs: Date.now() });
        break;
      }
      case 'volume':
        setState({ volumeLevels: [...this.state.volumeLevels.slice(1), event.level] });
        break;
      case 'error':
        setState({ errorCause: event.cause });
        break;
      case 'end':
        this.handleEnd(run);
    }
  }

  private handleEnd(run: Run): void {
    this.ownsRecognizer = false;
    this.pauseClock();
    run.transcript.closeSegment();
    this.store.setState({ heardWordCount: run.transcript.countWords() });

    const { phase, errorCause, heardWordCount } = this.state;
    if (phase === 'scoring') {
      void this.saveRun(run);
    } else if (heardWordCount > 0 || errorCause === 'interrupted') {
      this.store.setState({ phase: 'interrupted' });
    } else {
      this.services.haptics.play('error');
      this.store.setState({ ...INITIAL_RUN_STATE, phase: 'failed', errorCause });
    }
  }

  private pauseClock(): void {
    const accumulatedMs = getElapsedMs(this.state.stopwatch, Date.now());
    this.store.setState({ stopwatch: { accumulatedMs, runningSinceMs: null } });
  }

  private async saveRun({ id, startedAt, setup, transcript }: Run): Promise<void> {
    const { heardWordCount, stopwatch, hints } = this.state;
    const durationSec = stopwatch.accumulatedMs / 1000;
    if (isSilentRun({ heardWordCount, durationSec })) {
      this.services.haptics.play('warning');
      this.store.setState({ ...INITIAL_RUN_STATE, phase: 'silent' });
      return;
    }

    // The stop haptic plays here because iOS mutes it until the microphone is off.
    this.services.haptics.play('impact');
    this.store.setState({ phase: 'scoring' });
    // Scoring blocks the JavaScript thread, so it starts after that phase has rendered.
    await new Promise((resolve) => setTimeout(resolve, 0));
    if (this.run?.id !== id) return;

    try {
      await this.library.getState().saveRecitation({
        ...setup,
        id,
        startedAt,
        durationSec,
        score: scoreRecitation({ ...setup, transcript: transcript.getText() }),
        hintedIndexes: listHintedIndexes(hints, setup.hiddenIndexes),
      });
      this.store.setState({ phase: 'saved', savedRecitationId: id });
    } catch {
      this.services.haptics.play('error');
      this.store.setState({ phase: 'saveFailed' });
    }
  }
}
