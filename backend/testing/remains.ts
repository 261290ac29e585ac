import type { TestServer } from './testServer';

/** The tables that still hold something of a channel's content, keys or name. */
export function remainsOf(server: TestServer, channel: string) {
  const tables = ['entries', 'key_records', 'key_boxes', 'objects'];
  return server.query(
    [
      ...tables.map(
        (table) => `select '${table}' as place from ${table} where conversation_id = '${channel}'`,
      ),
      `select 'conversations' from conversations where id = '${channel}' and coalesce(name, topic) is not null`,
    ].join(' union '),
  );
}
