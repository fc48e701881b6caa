import auth from './auth.json';
import challenge from './challenge.json';
import chat from './chat.json';
import checkout from './checkout.json';
import common from './common.json';
import games from './games.json';
import imports from './imports.json';
import manager from './manager.json';
import map from './map.json';
import moderation from './moderation.json';
import navigation from './navigation.json';
import notifications from './notifications.json';
import organize from './organize.json';
import payouts from './payouts.json';
import players from './players.json';
import profile from './profile.json';
import safety from './safety.json';
import timeslot from './timeslot.json';
import venues from './venues.json';

export const pt = {
  auth,
  challenge,
  chat,
  checkout,
  common,
  games,
  imports,
  manager,
  map,
  moderation,
  navigation,
  notifications,
  organize,
  payouts,
  players,
  profile,
  safety,
  timeslot,
  venues,
};
