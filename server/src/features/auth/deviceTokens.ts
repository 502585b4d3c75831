import sql from 'sql-template-tag';
import type {Database} from '../../db/database';

interface Device {
  token: string;
  platform: 'ios' | 'android';
}

/** A session has one token, and a token belongs to the latest session that registered it. */
export function saveDeviceToken(
  db: Database,
  sessionId: string,
  {token, platform}: Device,
): Promise<void> {
  return db.transaction(async tx => {
    await tx.query(
      sql`SELECT FROM sessions WHERE id = ${sessionId} FOR UPDATE`,
    );
    await tx.query(
      sql`DELETE FROM device_tokens WHERE session_id = ${sessionId}`,
    );
    await tx.query(sql`
      INSERT INTO device_tokens (token, brand_id, session_id, platform)
      SELECT ${token}, brand_id, id, ${platform} FROM sessions WHERE id = ${sessionId}
      ON CONFLICT (token) DO UPDATE SET brand_id = excluded.brand_id, session_id = excluded.session_id`);
  });
}
