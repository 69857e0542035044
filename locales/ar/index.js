import browse from './browse.json';
import entry from './entry.json';
import fields from './fields.json';
import kit from './kit.json';
import me from './me.json';
import operator from './operator.json';
import room from './room.json';
import selling from './selling.json';
import shell from './shell.json';
import wins from './wins.json';
import auctionRefusals from './refusals.auction.json';
import catalogRefusals from './refusals.catalog.json';
import leadRefusals from './refusals.lead.json';

export default {
  browse,
  entry,
  fields,
  kit,
  me,
  operator,
  room,
  selling,
  shell,
  wins,
  refusals: {...auctionRefusals, ...catalogRefusals, ...leadRefusals},
};
