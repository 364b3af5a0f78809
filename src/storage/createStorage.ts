import type { Services } from '../services/Services';
import { CaptureRepository } from './CaptureRepository';
import { Database } from './Database';
import { DnsRepository } from './DnsRepository';
import { FlagRepository } from './FlagRepository';
import { GameRepository } from './GameRepository';
import { LogRepository } from './LogRepository';
import { SessionRepository } from './SessionRepository';
import { SettingsRepository } from './SettingsRepository';

export interface Storage {
  database: Database;
  captures: CaptureRepository;
  dns: DnsRepository;
  flags: FlagRepository;
  games: GameRepository;
  log: LogRepository;
  sessions: SessionRepository;
  settings: SettingsRepository;
}

export function createStorage(services: Pick<Services, 'database' | 'keyValue'>): Storage {
  const database = new Database(services.database);
  return {
    database,
    captures: new CaptureRepository(database),
    dns: new DnsRepository(database),
    flags: new FlagRepository(services.keyValue),
    games: new GameRepository(database),
    log: new LogRepository(database),
    sessions: new SessionRepository(database),
    settings: new SettingsRepository(database),
  };
}
