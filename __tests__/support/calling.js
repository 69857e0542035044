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
  'auctioneers',
  'socket_io_attachments',
  'held_alerts',
  'called_lots',
];

const STEADY_PART = {
  // A refused bid goes on record, and is no change.
  bids: '(SELECT * FROM bids WHERE accepted)',
  shows:
    "(SELECT to_jsonb(shows) - 'viewer_count' - 'host_left_at' FROM shows)",
};

/** Gives a function that reads a digest of each table's rows. */
export const watchData = async db => {
  const tables = await db.rows(
    "SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public' AND tablename <> ALL($1)",
    [RESTLESS],
  );
  const digests = tables.map(
    ({name}) =>
      `(SELECT sum(hashtext(t::text)) FROM ${STEADY_PART[name] ?? name} t) AS ${name}`,
  );
  return () => db.row({name: 'digests', text: `SELECT ${digests.join(', ')}`});
};
