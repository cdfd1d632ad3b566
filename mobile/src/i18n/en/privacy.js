export default {
  'privacy.sectionTitle': 'Your data',
  'privacy.title': 'Privacy',
  'privacy.hint': 'What’s stored and who sees it',
  'privacy.link': 'How your data is handled',
  'privacy.headline': 'Your data is yours',
  'privacy.summary':
    'Porchlight has no ads or analytics, and sells nothing. Export or delete your data whenever you like.',
  'privacy.storage.title': 'What is stored',
  'privacy.storage.text': [
    'Your name, e-mail address, photo and preferences, and what you add to a space: events, messages, files, meals, lists, chores and votes.',
    'It is kept on Google’s Firebase, encrypted on the way there and in storage. It isn’t end-to-end encrypted, so whoever runs the service could read it.',
    'Notifications are deleted after 30 days.',
  ].join('\n'),
  'privacy.visibility.title': 'Who sees it',
  'privacy.visibility.text': [
    'Only a space’s members can open it, and a new member can read its earlier messages. Members see your name, photo, points and how far you’ve read in a chat.',
    'No member sees your e-mail address or your other spaces. Polls show totals only. Adults see everyone’s chores and routines; children and guests see their own.',
  ].join('\n'),
  'privacy.location.title': 'Your location',
  'privacy.location.text': [
    'Sharing is off until you turn it on. Only your latest position is kept, and it is deleted when you stop sharing.',
    'Guests see the map only if the owner allows it. A safe zone that watches you tells the space’s adults when you arrive or leave, and those alerts are kept for 30 days.',
  ].join('\n'),
  'privacy.transfers.title': 'What else leaves your phone',
  'privacy.transfers.text': [
    'A crash can send a technical report to Sentry, without your name, messages or location.',
    'Flyers are read on your phone, and the photo isn’t uploaded. On Android, Google’s text recogniser sends Google device and usage figures.',
    'Maps come from Apple or Google, who can tell which area you’re looking at. Like any server you connect to, they and Firebase see your IP address.',
    'Sign-in codes and the e-mails you ask for pass through a mail provider.',
  ].join('\n'),
  'privacy.device.title': 'What stays on your phone',
  'privacy.device.text': [
    'A copy of your spaces, so that they work offline. Signing out erases it.',
    'If you copy events to your phone’s calendar, apps that can read that calendar see them. On Android, other apps can read the picture of the home-screen widget, which shows task titles and a streak.',
  ].join('\n'),
  'privacy.deletion.title': 'What deletion removes',
  'privacy.deletion.text': [
    '“Delete my data” in Settings closes your account at once. Your profile, messages, files, votes and notifications are erased within 30 days, usually within hours, also in spaces you’ve left.',
    'Shared events, meals, lists and chores stay, with no link to you. So does whatever other people wrote or saved.',
    'An owner can delete a child profile or a whole space. Other members get {{dayCount}} days to export before a space goes.',
  ].join('\n'),

  'dataExport.title': 'Export my data',
  'dataExport.hint': 'Your profile and what you wrote, without attachments',
  'dataExport.attachments':
    'The export lists the photos and files you sent, but doesn’t contain them. To keep one, open it in its chat and choose Save.',
  'dataExport.inProgress': 'Preparing your file…',

  'accountDeletion.title': 'Delete my data',
  'accountDeletion.hint': 'Close your account for good',
  'accountDeletion.offline': 'Deleting your data needs a connection. Try again when you’re back online.',
  'accountDeletion.removedTitle': 'What is deleted',
  'accountDeletion.removedText': [
    'Straight away, you’re signed out everywhere and leave every space. Location sharing and notifications stop.',
    'Your profile, photo, messages, files and votes are erased within 30 days, also in spaces you’ve left.',
  ].join('\n'),
  'accountDeletion.keptTitle': 'What stays',
  'accountDeletion.keptText': 'Shared events, meals, lists and chores stay for the others, without your name.',
  'accountDeletion.ownedSpaces': 'Spaces you own',
  'accountDeletion.outcome.unknown': 'Waiting for the member list…',
  'accountDeletion.outcome.transfer': '{{name}} becomes the owner',
  'accountDeletion.outcome.transfer_pending': '{{name}} becomes the owner, and can cancel its deletion',
  'accountDeletion.outcome.immediate': 'Deleted with your account, along with any child profiles',
  'accountDeletion.outcome.delayed': 'No other adult, so it’s deleted after {{dayCount}} days',
  'accountDeletion.outcome.delayed_pending': 'No other adult, so its deletion goes ahead',
  'accountDeletion.promote': 'Make a guest an adult',
  'accountDeletion.promoteHint': 'They can then keep the space',
  'accountDeletion.promotePrompt': 'Choose who keeps {{spaceName}} when you go.',
  'accountDeletion.promoteTitle': 'Make {{name}} an adult?',
  'accountDeletion.promoteMessage':
    'From now on they can edit the calendar and see the map. When you delete your data, they become the owner and manage any child profiles.',
  'accountDeletion.promoteConfirm': 'Make adult',
  'accountDeletion.confirmTitle': 'Delete your data for good?',
  'accountDeletion.confirmMessage': 'Your account closes now, on every device. This can’t be undone.',
  'accountDeletion.requested': 'Your account is closed, and your data is being deleted.',

  'childDeletion.title': 'Delete profile and data',
  'childDeletion.hint': 'Its messages are erased too',
  'childDeletion.confirmTitle': 'Delete {{name}}’s profile and data?',
  'childDeletion.confirmMessage':
    'Its devices are signed out now. Its messages, files, routines and points are erased, usually within hours. This can’t be undone.',

  'removedChildMessages.title': 'Delete messages left behind',
  'removedChildMessages.hint': 'From removed child profiles',
  'removedChildMessages.confirmTitle': 'Delete their messages?',
  'removedChildMessages.confirmMessage':
    'The messages and files of every child profile removed from this space are erased, usually within hours. This can’t be undone.',
  'removedChildMessages.requested': 'Their messages are being deleted',

  'spaceDeletion.title': 'Delete space',
  'spaceDeletion.hint': 'For everyone, with all that’s in it',
  'spaceDeletion.confirmTitle': 'Delete {{spaceName}}?',
  'spaceDeletion.delayedMessage':
    'Members are told now and have {{dayCount}} days to export their data. You can cancel until then. After that, everything in the space is erased, including child profiles.',
  'spaceDeletion.immediateMessage':
    'The space closes now and everything in it is erased, including child profiles. This can’t be undone.',
  'spaceDeletion.pendingTitle': 'This space will be deleted on {{date}}',
  'spaceDeletion.pendingText': 'Everything in it will be erased. Until then, you can save a copy of what you wrote.',
  'spaceDeletion.pendingTextWithoutOwner':
    'Its owner has left and there’s no other adult. Until then, you can save a copy of what you wrote.',
  'spaceDeletion.cancel': 'Cancel deletion',
  'spaceDeletion.cancelled': 'This space is staying',

  'notification.spaceDeletionScheduled.title': '{{spaceName}} will be deleted',
  'notification.spaceDeletionScheduled.body': 'Export your data before {{purgeAt}}.',
  'notification.spaceDeletionCancelled.title': '{{spaceName}} is staying',
  'notification.spaceDeletionCancelled.body': 'The owner cancelled its deletion.',
  'notification.ownershipInherited.title': 'You now own {{spaceName}}',
  'notification.ownershipInherited.body': 'The previous owner deleted their account.',

  'error.space-deletion-pending': 'This space is being deleted, so nobody new can join it.',
  'error.space-deletion-final': 'It’s too late to cancel: this space is already being erased.',
};
