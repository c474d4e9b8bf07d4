import sql, { empty } from "sql-template-tag";
import { queryRow, queryRows } from "../../db/query.js";
import { createPage, decodeCursor } from "../../http/pagination.js";
import { buildVisibilitySql } from "../safety/visibility.js";

const MESSAGE_COLUMNS_SQL = sql`
  id, thread_id AS "threadId", sender_id AS "senderId", client_message_id AS "clientMessageId",
  sequence, text, sent_at AS "sentAt"`;

/** Returns a MessagePage, newest first. */
export async function listMessages(database, { threadId, cursor, limit }) {
  const [lastSequence] = decodeCursor(cursor, ["integer"]) ?? [];
  const messages = await queryRows(
    database,
    sql`
      SELECT ${MESSAGE_COLUMNS_SQL} FROM messages
      WHERE thread_id = ${threadId} ${cursor ? sql`AND sequence < ${lastSequence}` : empty}
      ORDER BY sequence DESC
      LIMIT ${limit + 1}`,
  );
  return createPage(messages, limit, (message) => [message.sequence]);
}

/** @param {{ id: string, lastSequence: number }[]} threads */
export function listLastMessages(database, threads) {
  const threadIds = threads.map((thread) => thread.id);
  const sequences = threads.map((thread) => thread.lastSequence);
  return queryRows(
    database,
    sql`
      SELECT ${MESSAGE_COLUMNS_SQL}
      FROM unnest(${threadIds}::uuid[], ${sequences}::integer[]) AS last (thread_id, sequence)
      JOIN messages USING (thread_id, sequence)`,
  );
}

export function findMessageByClientId(database, { threadId, senderId, clientMessageId }) {
  return queryRow(
    database,
    sql`
      SELECT ${MESSAGE_COLUMNS_SQL} FROM messages
      WHERE thread_id = ${threadId} AND sender_id = ${senderId}
        AND client_message_id = ${clientMessageId}`,
  );
}

export function insertMessage(
  client,
  { threadId, sequence, senderId, clientMessageId, text, now },
) {
  return queryRow(
    client,
    sql`
      INSERT INTO messages (thread_id, sequence, sender_id, client_message_id, text, sent_at)
      VALUES (${threadId}, ${sequence}, ${senderId}, ${clientMessageId}, ${text}, ${now})
      RETURNING ${MESSAGE_COLUMNS_SQL}`,
  );
}

/** Returns undefined unless `recipientId` has unread messages and may see their sender. */
export function findUnreadThread(database, { threadId, recipientId }) {
  return queryRow(
    database,
    sql`
      SELECT threads.id, threads.last_sequence AS "lastSequence", users.full_name AS "senderName"
      FROM thread_members own
      JOIN threads ON threads.id = own.thread_id
      JOIN thread_members other ON other.thread_id = own.thread_id AND other.user_id <> own.user_id
      JOIN users ON users.id = other.user_id
      WHERE own.thread_id = ${threadId} AND own.user_id = ${recipientId} AND own.unread_count > 0
        AND ${buildVisibilitySql(recipientId, "users")}`,
  );
}
