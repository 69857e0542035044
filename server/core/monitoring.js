import Fastify from 'fastify';
import {collectDefaultMetrics, Gauge} from 'prom-client';
import {z} from 'zod';
import {refuse} from './refusal.js';

const HEALTH_WITHIN_MS = 2000;

/** Health on the public port. Metrics only on a loopback port of their own, when one is set. */
export const addMonitoring = ({
  settings,
  http,
  db,
  sockets,
  metrics,
  log,
  onStart,
  onStop,
}) => {
  http.get(
    '/health',
    {
      config: {public: true},
      logLevel: 'warn',
      schema: {
        summary: 'Whether the server can reach its database',
        response: {200: z.object({ok: z.boolean()})},
      },
    },
    async () => {
      await db
        .rows({text: 'SELECT 1', query_timeout: HEALTH_WITHIN_MS})
        .catch(err => {
          log.warn({err}, 'database unreachable');
          throw refuse('unavailable');
        });
      return {ok: true};
    },
  );

  if (settings.metricsPort === undefined) {
    return;
  }
  collectDefaultMetrics({register: metrics});
  metrics.registerMetric(
    new Gauge({
      name: 'dallal_connections',
      help: 'Open sockets on this process',
      registers: [],
      collect() {
        this.set(sockets.io.sockets.sockets.size);
      },
    }),
  );
  const exporter = Fastify();
  exporter.get('/metrics', (request, reply) => {
    reply.type(metrics.contentType);
    return metrics.metrics();
  });
  onStart(() =>
    exporter.listen({host: '127.0.0.1', port: settings.metricsPort}),
  );
  onStop(() => exporter.close());
};
