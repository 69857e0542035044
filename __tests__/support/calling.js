/** Makes one call of the access table as `user`. Gives the reply, and `code` if it was refused. */
export const call = async (server, user, name, {id, query, body} = {}) => {
  const [method, path] = name.split(' ');
  if (path) {
    const address = `${path.replace(/\{\w+\}/, () => encodeURIComponent(id))}?${new URLSearchParams(query)}`;
    const {status, body: reply} = await user.request(method, address, body);
    return {
      reply,
      code: status >= 400 ? (reply.code ?? `page_${status}`) : undefined,
    };
  }
  const link = user.socket?.connected
    ? Promise.resolve(user)
    : server.connect(user);
  const reply = await link.then(
    ({ask}) => ask(name, body),
    refused => refused.data,
  );
  return {reply, code: reply.code};
};

// These change by themselves, or count attempts.
const RESTLESS = [
  'quotas',
  'sign_in_codes',
  'presence',
  'socket_io_attachments',
  'held_alerts',
  'called_lots',
];

/** Gives a function that reads a digest of each table's rows. A refused bid goes on record, and is no change. */
export const watchData = async db => {
  const tables = await db.rows(
    "SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public' AND tablename <> ALL($1)",
    [RESTLESS],
  );
  const digests = tables.map(
    ({name}) =>
      `(SELECT sum(hashtext((to_jsonb(t) - 'viewer_count' - 'host_left_at' - 'host_seen_at')::text)) FROM ${name} t ${name === 'bids' ? 'WHERE accepted' : ''}) AS ${name}`,
  );
  return () => db.row(`SELECT ${digests.join(', ')}`);
};
