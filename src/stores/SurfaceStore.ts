import { createStore } from 'zustand';
import type { SurfaceService } from '../services/SurfaceService';
import type { Surface } from '../types/surface';

interface SurfaceState {
  surface: Surface;
}

export class SurfaceStore {
  /** JavaScript starts with MainActivity, so the first surface is the app. */
  readonly state = createStore<SurfaceState>(() => ({ surface: 'app' }));

  constructor(private readonly service: SurfaceService) {
    service.onSurfaceChanged(surface => this.state.setState({ surface }));
  }

  async loadSurface(): Promise<void> {
    this.state.setState({ surface: await this.service.getSurface() });
  }

  onAppResumed(listener: () => void): void {
    this.state.subscribe(({ surface }, previous) => {
      if (surface === 'app' && previous.surface !== 'app') {
        listener();
      }
    });
  }
}
