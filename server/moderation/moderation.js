import {refuse} from '../core/refusal.js';
import {addActs} from './acts.js';
import {addBlocks} from './blocks.js';
import {addOperatorLists} from './lists.js';
import {addMutedWords} from './mutedWords.js';
import {addReports} from './reports.js';

export const addModeration = (core, features) => {
  const {settings, http, db, refresh} = core;

  const tellOperators = async () => {
    const operators = await db.rows(
      'SELECT id FROM users WHERE auth_subject = ANY($1)',
      [settings.operators],
    );
    refresh.users(
      operators.map(({id}) => id),
      ['Reports'],
    );
  };

  addReports(core, {tellOperators});
  addBlocks(core, features);
  addMutedWords(core);

  http.register(async forOperators => {
    forOperators.addHook('onRequest', async ({user}) => {
      if (!user.isOperator) {
        throw refuse('forbidden');
      }
    });
    addOperatorLists(forOperators, db);
    addActs(forOperators, core, {...features, tellOperators});
  });
};
