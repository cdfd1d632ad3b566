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
};
