import comments from './locales/en/comments.json';
import common from './locales/en/common.json';
import detail from './locales/en/detail.json';
import editor from './locales/en/editor.json';
import errors from './locales/en/errors.json';
import folders from './locales/en/folders.json';
import imports from './locales/en/imports.json';
import inbox from './locales/en/inbox.json';
import insights from './locales/en/insights.json';
import library from './locales/en/library.json';
import player from './locales/en/player.json';
import recorder from './locales/en/recorder.json';
import search from './locales/en/search.json';
import settings from './locales/en/settings.json';
import sharing from './locales/en/sharing.json';
import signIn from './locales/en/signIn.json';
import stats from './locales/en/stats.json';
import team from './locales/en/team.json';
import uploads from './locales/en/uploads.json';

export const english = {
  comments,
  common,
  detail,
  editor,
  errors,
  folders,
  imports,
  inbox,
  insights,
  library,
  player,
  recorder,
  search,
  settings,
  sharing,
  signIn,
  stats,
  team,
  uploads,
};
