import {createCodes} from './codes.js';
import {createDeletion} from './deletion.js';
import {addProfile} from './profile.js';
import {addSignIn} from './signIn.js';
import {createWithdrawal} from './withdrawal.js';

/** `erasers` are the other features' `(tx, userId)` steps of deleting an account, in order. */
export const addAccounts = (
  core,
  {sessions, gate, mailSender, smsSender, erasers, ...features},
) => {
  const codes = createCodes(core, {mailSender, smsSender});
  const withdraw = createWithdrawal(core, {gate, ...features});
  const deleteAccount = createDeletion(core, {withdraw, erasers});
  addSignIn(core, {codes, sessions, gate});
  addProfile(core, {gate, deleteAccount});
  return {codes, withdraw, deleteAccount};
};
