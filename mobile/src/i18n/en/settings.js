export default {
  'settings.title': 'Settings',
  'settings.theme': 'Theme',
  'settings.theme.dark': 'Dark',
  'settings.theme.light': 'Light',
  'settings.theme.system': 'System',
  'settings.signOut': 'Sign out',
  'settings.unsentTitle': 'Sign out and lose changes?',
  'settings.unsentMessage_one': '{{count}} change hasn’t been sent yet. Connect first to keep it.',
  'settings.unsentMessage_other': '{{count}} changes haven’t been sent yet. Connect first to keep them.',
};
