/**
 * Works through entries in order, one batch at a time. A batch is all that is waiting, up to
 * `most`, so a lone entry never waits for company. `work(entries)` gives an answer for each,
 * or throws for all. An entry for which `goesAlone` holds is a batch by itself.
 */
export const createBatchQueue = ({
  most,
  work,
  goesAlone = () => false,
  onIdle,
}) => {
  const jobs = [];

  const nextBatch = () => {
    const first = jobs.slice(0, most);
    const alone = first.findIndex(job => goesAlone(job.entry));
    return alone < 0 ? first : first.slice(0, alone || 1);
  };

  // A job stays in the list until it is answered, so an empty list means idle.
  const drain = async () => {
    while (jobs.length > 0) {
      const batch = nextBatch();
      try {
        const answers = await work(batch.map(job => job.entry));
        batch.forEach((job, index) => job.resolve(answers?.[index]));
      } catch (error) {
        batch.forEach(job => job.reject(error));
      }
      jobs.splice(0, batch.length);
    }
    onIdle?.();
  };

  return {
    size: () => jobs.length,
    first: () => jobs[0]?.entry,

    add(entry) {
      const job = {entry, answer: null, resolve: null, reject: null};
      job.answer = new Promise((resolve, reject) => {
        job.resolve = resolve;
        job.reject = reject;
      });
      if (jobs.push(job) === 1) {
        drain();
      }
      return job.answer;
    },

    /** Waits until every entry now in the queue has been answered. */
    answered: () => Promise.allSettled([jobs.at(-1)?.answer]),
  };
};
