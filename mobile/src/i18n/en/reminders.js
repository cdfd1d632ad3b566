export default {
  'reminders.channelName': 'Event reminders',
  'reminders.body': '{{start}} · {{spaceName}}',
  'reminders.bodyWithLocation': '{{start}} · {{location}} · {{spaceName}}',
  'reminders.mirror': 'Show in my phone’s calendar',
  'reminders.mirrorDescription':
    'Keeps a copy of this space there, and its alarms replace Porchlight’s reminders. An iPhone may sync it with iCloud.',
  'reminders.mirrorFailed':
    'The copy isn’t being updated. Check that Porchlight has calendar access in your phone’s Settings, and that the copy isn’t hidden in your calendar app.',
  'reminders.mirrorNote': 'Copied from Porchlight. Make any changes there.',
  'reminders.permissionTitle': 'Allow calendar access',
  'reminders.permissionMessage':
    'Porchlight needs full access to keep its own calendar up to date. It never changes your other calendars or reads their events.',
};
