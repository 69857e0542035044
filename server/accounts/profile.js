import {profileForm} from '@dallal/rules/forms';
import {foldText} from '@dallal/rules/text';
import {found} from '../core/refusal.js';
import {AlertChoices, Me, toMe} from './me.js';

export const addProfile = (
  {settings, http, db, refresh},
  {gate, deleteAccount},
) => {
  const readMe = async userId =>
    toMe(
      found(
        await db.row(
          'SELECT * FROM users WHERE id = $1 AND deleted_at IS NULL',
          [userId],
        ),
      ),
      settings,
    );

  http.get(
    '/me',
    {schema: {summary: 'My account', response: {200: Me}}},
    ({user}) => readMe(user.id),
  );

  http.patch(
    '/me',
    {
      schema: {
        summary: 'Change my profile or alerts',
        body: profileForm.extend({alerts: AlertChoices.partial()}).partial(),
        response: {200: Me},
      },
    },
    async ({user, body}) => {
      const changed = await db.row(
        `UPDATE users SET
           display_name = coalesce($2, display_name), folded_name = coalesce($3, folded_name),
           phone = coalesce($4, phone), locale = coalesce($5, locale), currency = coalesce($6, currency),
           contact_email = CASE WHEN $7 THEN $8 ELSE contact_email END, alerts = alerts || $9
         WHERE id = $1 AND deleted_at IS NULL RETURNING *`,
        [
          user.id,
          body.displayName,
          body.displayName && foldText(body.displayName),
          body.phone,
          body.locale,
          body.currency,
          body.contactEmail !== undefined,
          body.contactEmail,
          body.alerts ?? {},
        ],
      );
      await gate.accountChanged(user.id);
      refresh.users([user.id], ['Me']);
      return toMe(found(changed), settings);
    },
  );

  http.delete(
    '/me',
    {
      config: {evenIfSuspended: true},
      schema: {
        summary: 'Delete my account. The reply is the account as it was',
        response: {200: Me},
      },
    },
    async ({user}) => {
      const me = await readMe(user.id);
      await deleteAccount(user.id);
      return me;
    },
  );
};
