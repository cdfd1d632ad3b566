export default {
  'members.title': 'Miembros',
  'members.invite': 'Invitar a alguien',
  'members.role': 'Rol',
  'members.createCode': 'Crear código de invitación',
  'members.codeExplanation': 'Este código sirve una vez y dura 7 días.',
  'members.copyCode': 'Copiar código',
  'error.invite-used': 'Código ya usado',
  'error.invite-expired': 'Este código ha caducado. Pide uno nuevo.',
  'error.invite-unknown': 'No reconocemos ese código. Revísalo y vuelve a intentarlo.',
  'error.already-a-member': 'Ya eres miembro de este espacio.',
  'error.child-profile-restricted': 'Un perfil infantil pertenece a un solo espacio.',
};
