import attachments from './attachments.js';
import authentication from './authentication.js';
import calendar from './calendar.js';
import calendarFiles from './calendarFiles.js';
import chat from './chat.js';
import checklists from './checklists.js';
import chores from './chores.js';
import core from './core.js';
import countdowns from './countdowns.js';
import flyer from './flyer.js';
import location from './location.js';
import meals from './meals.js';
import members from './members.js';
import notifications from './notifications.js';
import polls from './polls.js';
import privacy from './privacy.js';
import reminders from './reminders.js';
import rewards from './rewards.js';
import routines from './routines.js';
import settings from './settings.js';
import shopping from './shopping.js';
import spaces from './spaces.js';
import widget from './widget.js';

export default {
  ...attachments,
  ...authentication,
  ...calendar,
  ...calendarFiles,
  ...chat,
  ...checklists,
  ...chores,
  ...core,
  ...countdowns,
  ...flyer,
  ...location,
  ...meals,
  ...members,
  ...notifications,
  ...polls,
  ...privacy,
  ...reminders,
  ...rewards,
  ...routines,
  ...settings,
  ...shopping,
  ...spaces,
  ...widget,
};
