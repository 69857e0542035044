import * as field from '@dallal/rules/fields';
import {showAllows} from '@dallal/rules/shows';
import {lockShow, ownedBy} from '../core/ownership.js';
import {refuse} from './refusals.js';

/** A caller may choose the id of what it creates, so that it can safely ask again after a lost reply. */
export const CHOSEN_ID = {id: field.id.optional()};

/** Gives the show, or throws the refusal that says why its state does not allow `act`. */
export const allowing = (act, show) => {
  if (!showAllows(show, act)) {
    throw refuse(show.status === 'live' ? 'show_started' : 'show_over');
  }
  return show;
};

export const lockOwnShow = async (tx, user, showId, act) =>
  allowing(act, ownedBy(user, await lockShow(tx, showId)));
