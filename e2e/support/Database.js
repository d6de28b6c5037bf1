import { readFileSync } from 'node:fs';
import { userInfo } from 'node:os';
import path from 'node:path';

import pg from 'pg';

import { PROJECT_DIRECTORY } from './processes';

const MUTABLE_TABLES = ['reports', 'confirmations', 'station_overrides'];
const MODERATION_GUIDE = readFileSync(path.join(PROJECT_DIRECTORY, 'docs/moderation.md'), 'utf8');

// Like the server's driver, default to the OS account. pg reads USER, which may be unset.
pg.defaults.user = userInfo().username;

/** The API's database, as a moderator's console sees it. */
export class Database {
  static async connect(connectionString) {
    const client = new pg.Client({ connectionString });
    await client.connect();
    for (const table of MUTABLE_TABLES) {
      await client.query(`CREATE TEMPORARY TABLE seeded_${table} AS TABLE ${table}`);
    }
    return new Database(client);
  }

  constructor(client) {
    this.client = client;
  }

  disconnect() {
    return this.client.end();
  }

  async restoreSeeds() {
    for (const table of MUTABLE_TABLES) {
      await this.client.query(`DELETE FROM ${table}; INSERT INTO ${table} TABLE seeded_${table}`);
    }
  }

  /** Returns the rows of `table` that were added since the seeds, oldest first. */
  async listAddedRows(table) {
    const { rows } = await this.client.query(
      `SELECT * FROM ${table} WHERE id NOT IN (SELECT id FROM seeded_${table}) ORDER BY created_at`,
    );
    return rows;
  }

  /** Runs the SQL under `heading` in docs/moderation.md, with its example ids replaced. */
  async runModerationSql(heading, { stationId, reportId } = {}) {
    const pattern = new RegExp(`## ${heading}\\n.*?\`\`\`sql\\n(.*?)\`\`\``, 's');
    const [, sql] = pattern.exec(MODERATION_GUIDE);
    const statements = sql.replaceAll('node/123', stationId).replaceAll('REPORT_ID', reportId);
    return (await this.client.query(statements)).rows;
  }
}
