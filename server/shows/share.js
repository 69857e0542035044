import {links} from '@dallal/rules/links';
import {isRunningLate} from '@dallal/rules/shows';
import {isolate} from '@dallal/rules/text';
import {pageQuery, sendPage} from '../core/page.js';
import {found} from '../core/refusal.js';
import {publicOrigin, requestLocale} from '../core/request.js';
import {byId} from '../core/shapes.js';
import {SHOW_COLUMNS} from '../core/shows.js';
import {inGoodStanding} from '../core/standing.js';
import {shareUrlOf} from './detail.js';
import {t} from './wording.js';

// A chat app's preview cannot know its reader's clock, so the time is that of the show's market, and says so.
const TIME_ZONES = {
  KWD: 'Asia/Kuwait',
  AED: 'Asia/Dubai',
  QAR: 'Asia/Qatar',
  OMR: 'Asia/Muscat',
  BHD: 'Asia/Bahrain',
};

const startTime = ({scheduledAt, currency}, locale) =>
  new Date(scheduledAt)
    .toLocaleString(locale, {
      numberingSystem: 'latn',
      weekday: 'long',
      day: 'numeric',
      month: 'long',
      hour: 'numeric',
      minute: '2-digit',
      timeZone: TIME_ZONES[currency] ?? 'Asia/Riyadh',
      timeZoneName: 'shortGeneric',
    })
    // Arabic says “by Kuwait time”.
    .replace(' توقيت', ' بتوقيت');

/** The page behind a shared link: what a chat app previews, and a way into the app. */
export const addSharePage = ({http, db, clock, settings}) => {
  http.get(
    '/s/:id',
    {
      config: {public: true},
      schema: {
        summary: "A show's page for sharing",
        params: byId,
        querystring: pageQuery,
        produces: ['text/html'],
      },
    },
    async (request, reply) => {
      const locale = requestLocale(request);
      const show = found(
        await db.row(
          `SELECT ${SHOW_COLUMNS} FROM shows s JOIN users host ON host.id = s.seller_id
           WHERE s.id = $2 AND s.status <> 'draft' AND ${inGoodStanding('host')}`,
          [null, request.params.id],
        ),
      );
      const origin = publicOrigin(settings, request);
      const live = show.status === 'live';
      const seller = t(locale, 'seller', {
        name: isolate(show.seller.displayName),
      });
      const when = t(
        locale,
        `when.${isRunningLate(show, clock.now()) ? 'late' : show.status}`,
        {
          time: show.scheduledAt && startTime(show, locale),
        },
      );
      const link = live ? links.room(show.id) : links.show(show.id);
      return sendPage(reply, 'shows/share', {
        locale,
        title: show.title,
        about: t(locale, 'about'),
        posterUrl: show.posterUrl,
        seller,
        when,
        link,
        action: t(locale, live ? 'join' : 'open'),
        meta: {
          'og:type': 'website',
          'og:site_name': t(locale, 'name'),
          'og:url': shareUrlOf(settings, request, show),
          'og:title': show.title,
          'og:description': `${when} · ${seller}`,
          ...(show.posterUrl && {'og:image': origin + show.posterUrl}),
          'al:ios:url': link,
          'al:android:url': link,
        },
      });
    },
  );
};
