import account from './account.json';
import analysis from './analysis.json';
import archery from './archery.json';
import cards from './cards.json';
import club from './club.json';
import coach from './coach.json';
import common from './common.json';
import competition from './competition.json';
import counter from './counter.json';
import equipment from './equipment.json';
import errors from './errors.json';
import feed from './feed.json';
import pro from './pro.json';
import profile from './profile.json';
import scan from './scan.json';
import stats from './stats.json';
import sync from './sync.json';
import timer from './timer.json';
import train from './train.json';
import transfer from './transfer.json';
import voice from './voice.json';

export default {
  account,
  analysis,
  archery,
  cards,
  club,
  coach,
  common,
  competition,
  counter,
  equipment,
  errors,
  feed,
  pro,
  profile,
  scan,
  stats,
  sync,
  timer,
  train,
  transfer,
  voice,
};
