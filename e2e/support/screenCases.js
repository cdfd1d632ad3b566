/**
 * Every route of the app, with text that it shows for the seed of seedScreenData. `:name` in a path is a key of that
 * function's `ids`. Each entry of `sheets` lists the buttons to press, in order, to open one sheet.
 * `user` is a key of TEST_LOGINS, 'owner' by default, or null for signed out.
 */
export const SCREEN_CASES = [
  { route: 'Welcome', path: 'welcome', user: null, text: /Private by design/ },
  { route: 'SignIn', path: 'sign-in', user: null, text: /Welcome back/ },
  { route: 'SignUp', path: 'sign-up', user: null, text: /Create your account/ },
  { route: 'EmailSignIn', path: 'email-sign-in', user: null, text: /Sign in by e-mail/ },
  { route: 'ResetPassword', path: 'reset-password', user: null, text: /Reset your password/ },
  { route: 'SignedOutPrivacy', path: 'privacy', user: null, text: /Your data is yours/ },
  { route: 'PairDevice', path: 'pair', user: null, text: /Pair this device/ },
  { route: 'SpaceList', path: 'spaces', text: /Riverside U12/, sheets: [[/^New space/], [/^Join with code/]] },
  { route: 'Privacy', path: 'privacy', text: /Your data is yours/ },
  { route: 'DeleteAccount', path: 'delete-my-data', text: /Daniel/ },
  { route: 'Inbox', path: 'notifications', text: /Maple Street/ },
  { route: 'NotificationPreferences', path: 'settings/notifications', text: /Chores/ },
  {
    route: 'Settings',
    path: 'settings',
    text: /Maya/,
    sheets: [[/^Change name/], [/^Change photo/], [/^Change password/], [/^Text size/], [/^Language/]],
  },
  { route: 'SpaceHome', path: 'spaces/:home/home', text: /Chicken curry/, sheets: [['Quick add']] },
  { route: 'Map', path: 'spaces/:home/map', text: /Riverside pitch/, sheets: [[/^(Add|New).* zone/]] },
  { route: 'SpaceMenu', path: 'spaces/:home/more', text: /Module library/, sheets: [[/^Sync:/]] },
  { route: 'ModuleLibrary', path: 'spaces/:home/modules', text: /Plan the week/ },
  { route: 'SpaceSettings', path: 'spaces/:home/settings', text: /Time zone/, sheets: [[/^Time zone/]] },
  {
    route: 'MemberList',
    path: 'spaces/:home/members',
    text: /Daniel/,
    sheets: [['Invite someone'], [/^Add a child profile/], [/Daniel/], [/Leo/]],
  },
  { route: 'InviteList', path: 'spaces/:home/invites', text: /Guest invite/, sheets: [['Invite a list of people']] },
  {
    route: 'Calendar',
    path: 'spaces/:home/calendar',
    text: /Piano lesson/,
    sheets: [
      ['Add event'],
      ['Calendar options'],
      [/go to date$/],
      [/^Piano lesson/],
      [/^Piano lesson/, 'Edit'],
      [/^Piano lesson/, /^Delete/],
    ],
  },
  { route: 'FlyerScan', path: 'spaces/:home/scan', text: /Paste text/, sheets: [[/^Paste text/]] },
  { route: 'ThreadList', path: 'spaces/:home/chat', text: /Camping trip/, sheets: [['New thread']] },
  {
    route: 'Thread',
    path: 'spaces/:home/threads/camping',
    text: /marshmallows/,
    sheets: [['Thread options'], [/^Attach/], [/Heron Lake booking/], [/Message options/]],
  },
  { route: 'PhotoViewer', path: 'spaces/:home/photos/:message/:photo', text: /^Share$/ },
  { route: 'ShoppingList', path: 'spaces/:home/shopping', text: /Bananas/, sheets: [['Edit Bananas']] },
  {
    route: 'MealPlan',
    path: 'spaces/:home/meals',
    text: /Chicken curry/,
    sheets: [[/Chicken curry/], [/Chicken curry/, 'Move'], ['Add ingredients to list']],
  },
  { route: 'ChoreList', path: 'spaces/:home/chores', text: /Zoe/, sheets: [[/^Edit /]] },
  { route: 'RoutineList', path: 'spaces/:home/routines', text: /Bedtime|Morning/, sheets: [[/^Edit/], [/^Pause/]] },
  { route: 'RewardList', path: 'spaces/:home/rewards', text: /Ice cream/, sheets: [[/^Edit /]] },
  { route: 'PointHistory', path: 'spaces/:home/points/:child', text: /\+\d/ },
  {
    route: 'CountdownList',
    path: 'spaces/:home/countdowns',
    text: /Camping at the lake/,
    sheets: [[/Camping at the lake/]],
  },
  { route: 'PollList', path: 'spaces/:home/polls', text: /Science museum/, sheets: [[/^New poll/]] },
  { route: 'ChecklistList', path: 'spaces/:home/checklists', text: /Swimming bag/ },
  {
    route: 'Checklist',
    path: 'spaces/:home/checklists/:checklist',
    text: /Head torches/,
    sheets: [['Edit checklist']],
  },
  { route: 'SpaceHome', path: 'spaces/:home/home', user: 'child', text: /Hi, Zoe/ },
  { route: 'RewardList', path: 'spaces/:home/rewards', user: 'child', text: /Ice cream/ },
].map((screenCase) => ({ user: 'owner', sheets: [], ...screenCase }));

export function getScreenPath({ path }, ids) {
  return path.replace(/:(\w+)/g, (_match, name) => ids[name]);
}
