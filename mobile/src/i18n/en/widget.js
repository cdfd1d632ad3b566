export default {
  'widget.signedOut': 'Sign in to see today’s chores',
  'widget.empty': 'Nothing to do today',
  'widget.allDone': 'All done for today!',
  'widget.expired': 'Open Porchlight to see today’s chores',
  'widget.streak': 'Streak',
};
