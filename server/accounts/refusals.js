import {refusalsFrom} from '../core/refusal.js';

const REFUSALS = {
  phone_sign_in_off: [400, 'This server signs in by e-mail only'],
  code_wrong: [400, 'The code is wrong or has expired'],
  code_locked: [429, 'Too many wrong tries: ask for a new code'],
  code_too_soon: [429, 'Wait before asking for another code'],
  code_not_sent: [503, 'The code could not be sent'],
};

export const refuse = refusalsFrom(REFUSALS);
