/** A "no" that the caller is meant to see. The app translates it by `code`. */
export class Refusal {
  constructor(status, code, error, extra) {
    this.status = status;
    this.body = {error, code, ...extra};
  }
}

/** The tables of all features together, for the API reference. */
export const EVERY_REFUSAL = {};

/** Turns a feature's table of `code: [status, English]` into `refuse(code, extra)`, which also knows the general codes. */
export const refusalsFrom = table => {
  Object.assign(EVERY_REFUSAL, table);
  return (code, extra) => {
    const [status, error] = table[code] ?? REFUSALS[code];
    return new Refusal(status, code, error, extra);
  };
};

const REFUSALS = {
  invalid: [400, 'Some of what was sent is not valid'],
  unauthorized: [401, 'Sign in first'],
  forbidden: [403, 'That is not yours to do'],
  suspended: [403, 'This account is suspended'],
  profile_required: [403, 'Set a display name and a phone number first'],
  not_found: [404, 'Not found'],
  too_large: [413, 'The request is too large'],
  rate_limited: [429, 'Too many requests'],
  hourly_limit: [429, 'The limit for this hour is reached'],
  daily_limit: [429, 'The limit for today is reached'],
  too_many_sockets: [429, 'This account has too many open connections'],
  internal: [500, 'Something went wrong on the server'],
  unavailable: [503, 'The server cannot answer right now'],
};

export const refuse = refusalsFrom(REFUSALS);

/** The refusal of a form, naming the first problem of each field. */
export const invalidFields = issues => {
  const fields = {};
  for (const {path, message} of issues) {
    fields[path[0] || 'body'] ??= message;
  }
  return refuse('invalid', {fields});
};

/** Gives the cleaned input, or throws the refusal that names its fields. */
export const check = (schema, input) => {
  const {data, error} = schema.safeParse(input);
  if (error) {
    throw invalidFields(error.issues);
  }
  return data;
};

/** Gives the row that was looked up, or throws "Not found". */
export const found = row => {
  if (!row) {
    throw refuse('not_found');
  }
  return row;
};

export const requireProfile = user => {
  if (!user.hasProfile) {
    throw refuse('profile_required');
  }
};

// SQLSTATE classes: connection, transaction state, rollback, resources, readiness, intervention, system.
const PASSING_SQL_STATE = /^(08|25|40|53|55|57|58)\w{3}$/;

const isOutage = error =>
  'syscall' in error ||
  error instanceof AggregateError ||
  PASSING_SQL_STATE.test(error.code) ||
  // The driver gives a lost or silent connection no code.
  /connection (terminated|error)|timeout/i.test(error.message);

/** What to tell the caller about anything thrown. What was not meant for them is logged instead. */
export const asRefusal = (error, log) => {
  if (error instanceof Refusal) {
    return error;
  }
  log.error({err: error}, 'request failed');
  return refuse(isOutage(error) ? 'unavailable' : 'internal');
};
