import type { FastifyInstance } from 'fastify';
import type { Database } from '../db/database';
import type { Settings } from '../settings';

export interface Context {
  app: FastifyInstance;
  db: Database;
  settings: Settings;
  clock(): Date;
}
