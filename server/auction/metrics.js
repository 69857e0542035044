import {Counter, Gauge, Histogram} from 'prom-client';

const LATE_AFTER_MS = 1000;

export const createMetrics = ({metrics, clock}, engine) => {
  const registers = [metrics];
  const bids = new Counter({
    name: 'dallal_bids_total',
    help: 'Bids answered, by "accepted" or the code of the refusal',
    labelNames: ['answer'],
    registers,
  });
  const timeToAnswer = new Histogram({
    name: 'dallal_bid_answer_seconds',
    help: "From a bid's arrival to its answer",
    buckets: [0.002, 0.005, 0.01, 0.025, 0.05, 0.1, 0.25, 0.5, 1, 5],
    registers,
  });
  const lateCloses = new Counter({
    name: 'dallal_late_closes_total',
    help: 'Lots closed more than a second after their deadline',
    registers,
  });
  const gauge = (name, help, read) =>
    new Gauge({
      name,
      help,
      registers,
      collect() {
        this.set(read());
      },
    });
  gauge(
    'dallal_bid_queue_depth',
    'Bids and acts waiting for an answer',
    engine.depth,
  );
  gauge(
    'dallal_auctions_in_memory',
    'Shows whose lot this process holds',
    () => engine.showIds().length,
  );

  return {
    bidAnswered({code = 'accepted'}, arrivedAt) {
      bids.inc({answer: code});
      timeToAnswer.observe((clock.now() - arrivedAt) / 1000);
    },
    lotClosed: lateMs => lateCloses.inc(lateMs > LATE_AFTER_MS ? 1 : 0),
  };
};
