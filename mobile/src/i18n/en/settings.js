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
  'settings.verifyEmail': 'Verify your e-mail',
  'settings.verifyExplanation':
    'We’ll send a code to {{email}} to check that it’s yours. Other members never see your address.',
  'settings.verify': 'Verify',
  'settings.emailVerified': 'Your address is verified',
  'error.wrong-password': 'That isn’t your current password.',
  'error.avatar-too-large': 'That photo is over {{limit}} KB even after shrinking. Choose another.',
};
