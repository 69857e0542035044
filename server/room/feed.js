const MOST_IN_A_PACKET = 500;
const MOST_IN_A_SNAPSHOT = 50;

const NEWEST_BIDS = `
    SELECT b.seq, b.id, b.item_id, b.bidder_id, u.display_name AS bidder_name,
      u.purchase_count AS purchases, b.amount, b.automatic, b.created_at
    FROM bids b JOIN users u ON u.id = b.bidder_id
    WHERE b.item_id = $1 AND b.accepted AND b.seq > $2 AND b.voided_at IS NULL
    ORDER BY b.seq DESC LIMIT $3`;

/** The accepted bids themselves, for the host. Read from the database, so every process's are there. */
export const createFeed = ({db}, {outbox, hosts}) => {
  const movedItemIds = new Set();
  /** The last bid that each of the host's phones has been given. */
  const cursors = new WeakMap();

  const readFor = async (host, itemId, most) => {
    const cursor = cursors.get(host);
    const rows = await db.rows(NEWEST_BIDS, [
      itemId,
      cursor?.itemId === itemId ? cursor.seq : 0,
      most,
    ]);
    if (rows.length > 0) {
      cursors.set(host, rows[0]);
    }
    return rows.reverse().map(({seq, ...bid}) => bid);
  };

  return {
    moved: itemId => movedItemIds.add(itemId),

    snapshotFor(host, itemId) {
      cursors.delete(host);
      return readFor(host, itemId, MOST_IN_A_SNAPSHOT);
    },

    async send() {
      for (const itemId of [...movedItemIds]) {
        movedItemIds.delete(itemId);
        for (const host of hosts()) {
          const bids = await readFor(host, itemId, MOST_IN_A_PACKET).catch(
            error => {
              movedItemIds.add(itemId);
              throw error;
            },
          );
          if (bids.length > 0) {
            outbox.sendTo([host], 'bid:new', bids);
          }
        }
      }
    },
  };
};
