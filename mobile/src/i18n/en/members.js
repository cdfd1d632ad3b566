export default {
  'members.title': 'Members',
  'members.invite': 'Invite someone',
  'members.role': 'Role',
  'members.createCode': 'Create invite code',
  'members.codeExplanation': 'This code works once and lasts 7 days.',
  'members.copyCode': 'Copy code',
  'error.invite-used': 'Code already used',
  'error.invite-expired': 'This code has expired. Ask for a new one.',
  'error.invite-unknown': 'We don’t know that code. Check it and try again.',
  'error.already-a-member': 'You’re already a member of this space.',
  'error.child-profile-restricted': 'A child profile belongs to one space only.',
};
