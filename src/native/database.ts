import { open } from 'react-native-nitro-sqlite';
import type { DatabaseService } from '../services/DatabaseService';

export const database: DatabaseService = {
  openDatabase: async () => {
    const connection = open({ name: 'quickslot.sqlite' });
    return {
      execute: async (sql, parameters) => (await connection.executeAsync(sql, parameters)).results,
    };
  },
};
