export default {
  'widget.signedOut': 'Sign in to see today’s chores',
  'widget.empty': 'Nothing to do today',
  'widget.allDone': 'All done for today!',
  'widget.streak': 'Streak',
};
