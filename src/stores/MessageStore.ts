import { createStore } from 'zustand';
import { ERROR_MESSAGES } from '../constants/errorMessages';
import type { OverlayService } from '../services/OverlayService';
import type { LogRepository } from '../storage/LogRepository';
import { type ErrorCode, getErrorCode } from '../types/errors';
import type { Origin } from '../types/surface';
import type { SurfaceStore } from './SurfaceStore';

interface MessageAction {
  label: string;
  onPress: () => void;
}

interface Message {
  id: number;
  text: string;
  surface: Origin;
  action?: MessageAction;
}

interface MessageOptions {
  action?: MessageAction;
  /** `app` keeps the message in the app, even while a consent dialog covers it. */
  origin?: Origin;
}

interface MessageState {
  message: Message | null;
}

const CAUSE_TEXTS: Partial<Record<ErrorCode, string>> = ERROR_MESSAGES;

/** Shows one message at a time where the player is looking: the app, the panel or the HUD. */
export class MessageStore {
  readonly state = createStore<MessageState>(() => ({ message: null }));
  private lastMessageId = 0;

  constructor(
    private readonly overlay: OverlayService,
    private readonly log: LogRepository,
    private readonly surfaces: SurfaceStore,
  ) {}

  showMessage(text: string, { action, origin }: MessageOptions = {}): void {
    const surface = origin === 'app' ? origin : this.surfaces.state.getState().surface;
    if (surface === 'none') {
      this.showMessageOverGame(text);
    } else {
      this.state.setState({ message: { id: ++this.lastMessageId, text, surface, action } });
    }
  }

  showMessageOverGame(text: string): void {
    this.overlay.showMessage(text).catch(() => this.showMessage(text, { origin: 'app' }));
  }

  dismissMessage(id: number): void {
    if (this.state.getState().message?.id === id) {
      this.clearMessage();
    }
  }

  clearMessage(): void {
    this.state.setState({ message: null });
  }

  logFailure(description: string, error: unknown): void {
    this.log.appendEntry(`${description} [${getErrorCode(error)}] ${String(error)}`);
  }

  /** Shows the cause that the code of `error` names, or `failureText` when it names none. */
  reportFailure(failureText: string, error: unknown, options?: MessageOptions): void {
    this.logFailure(failureText, error);
    this.showMessage(CAUSE_TEXTS[getErrorCode(error)] ?? failureText, options);
  }

  /** Returns whether `action` succeeded. Never rejects. */
  async runOrReport(
    failureText: string,
    action: () => Promise<unknown>,
    options?: MessageOptions,
  ): Promise<boolean> {
    try {
      await action();
      return true;
    } catch (error) {
      this.reportFailure(failureText, error, options);
      return false;
    }
  }

  /** For background work that is retried on the next resume. Never rejects. */
  async runOrLog(description: string, action: () => Promise<unknown>): Promise<void> {
    await action().catch(error => this.logFailure(`${description} failed.`, error));
  }
}
