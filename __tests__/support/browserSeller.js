/** A seller's phone on My Shows, or inside the show that `open` names. */
export const sellerPhone = async (app, user, {open, ...choices} = {}) => {
  const phone = await app.phone({user, ...choices});
  await phone.tab(/My Shows|مزاداتي/).click();
  if (open) {
    await phone.text(open.title).click();
  }
  return phone;
};

/** Lets the next POST to `path` reach the server, and loses its reply. */
export const loseNextReply = (phone, path) =>
  phone.page.route(
    url => url.pathname === path,
    async route => {
      await route.fetch();
      await route.abort();
    },
    {times: 1},
  );
