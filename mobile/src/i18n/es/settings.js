export default {
  'settings.title': 'Ajustes',
  'settings.theme': 'Tema',
  'settings.theme.dark': 'Oscuro',
  'settings.theme.light': 'Claro',
  'settings.theme.system': 'Sistema',
  'settings.signOut': 'Cerrar sesión',
  'settings.unsentTitle': '¿Cerrar sesión y perder los cambios?',
  'settings.unsentMessage_one': 'Hay {{count}} cambio sin enviar. Conéctate antes para conservarlo.',
  'settings.unsentMessage_other': 'Hay {{count}} cambios sin enviar. Conéctate antes para conservarlos.',
  'settings.verifyEmail': 'Verifica tu correo',
  'settings.verifyExplanation':
    'Enviaremos un código a {{email}} para comprobar que es tuyo. Los demás miembros nunca ven tu correo.',
  'settings.verify': 'Verificar',
  'settings.emailVerified': 'Tu correo está verificado',
  'error.wrong-password': 'Esa no es tu contraseña actual.',
  'error.avatar-too-large': 'Esa foto supera los {{limit}} KB incluso reducida. Elige otra.',
};
