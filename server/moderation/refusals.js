import {LIMITS} from '@dallal/rules/limits';
import {refusalsFrom} from '../core/refusal.js';

const REFUSALS = {
  not_yourself: [400, 'You cannot do that to your own account'],
  too_many_blocks: [409, `You can block up to ${LIMITS.blocks} users`],
  act_does_not_fit: [400, 'That act does not apply to this target'],
  account_deleted: [409, 'The account was deleted before it was reported'],
};

export const refuse = refusalsFrom(REFUSALS);
