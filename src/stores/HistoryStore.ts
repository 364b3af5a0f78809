import { createStore } from 'zustand';
import { HISTORY_PAGE_SIZE } from '../constants/limits';
import type { CaptureFile } from '../types/captureFile';
import type { PastSession, PlayTime } from '../types/history';
import type { LoadStatus } from '../types/loadStatus';
import { isSameJson, reuseUnchanged } from '../utils/equality';
import { listRecentDays } from '../utils/playTime';
import type { StoreContext } from './StoreContext';

interface HistoryState {
  week: { days: string[]; playTimes: PlayTime[] };
  status: LoadStatus;
  sessions: PastSession[];
  hasMore: boolean;
}

export class HistoryStore {
  readonly state = createStore<HistoryState>(() => ({
    week: { days: listRecentDays(), playTimes: [] },
    status: 'loading',
    sessions: [],
    hasMore: false,
  }));
  private sessionLimit = HISTORY_PAGE_SIZE;

  constructor(private readonly context: StoreContext) {}

  async loadWeek(): Promise<void> {
    const days = listRecentDays();
    const playTimes = await this.context.storage.sessions.listPlayTimes(
      days[0],
      days[days.length - 1],
    );
    const week = { days, playTimes };
    if (!isSameJson(week, this.state.getState().week)) {
      this.state.setState({ week });
    }
  }

  openHistory(): Promise<void> {
    this.sessionLimit = HISTORY_PAGE_SIZE;
    return this.runOrShowError(async () => {
      await this.loadWeek();
      await this.loadSessions();
    });
  }

  async loadMoreSessions(): Promise<void> {
    if (this.state.getState().hasMore) {
      // Each read starts at the first row, so doubling keeps the total work linear.
      this.sessionLimit *= 2;
      await this.runOrShowError(() => this.loadSessions());
    }
  }

  listSessionCaptures(sessionId: string): Promise<CaptureFile[]> {
    return this.context.storage.captures.listSessionCaptures(sessionId);
  }

  private async loadSessions(): Promise<void> {
    const { records, hasMore } = await this.context.storage.sessions.listPastSessions(
      this.sessionLimit,
    );
    const sessions = reuseUnchanged(this.state.getState().sessions, records);
    this.state.setState({ status: 'ready', sessions, hasMore });
  }

  private async runOrShowError(load: () => Promise<void>): Promise<void> {
    try {
      await load();
    } catch (error) {
      this.context.messages.logFailure('History query failed.', error);
      this.state.setState({ status: 'error' });
    }
  }
}
