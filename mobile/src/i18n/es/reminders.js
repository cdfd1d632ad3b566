export default {
  'reminders.channelName': 'Recordatorios de eventos',
  'reminders.body': '{{start}} · {{spaceName}}',
  'reminders.bodyWithLocation': '{{start}} · {{location}} · {{spaceName}}',
  'reminders.mirror': 'Mostrar en el calendario del teléfono',
  'reminders.mirrorDescription':
    'Mantiene allí una copia de este espacio, y sus alarmas sustituyen a los recordatorios de Porchlight. Un iPhone puede sincronizarla con iCloud.',
  'reminders.mirrorFailed':
    'La copia no se está actualizando. Comprueba en los Ajustes del teléfono que Porchlight tiene acceso al calendario, y que la copia no está oculta en tu app de calendario.',
  'reminders.mirrorNote': 'Copiado de Porchlight. Haz allí cualquier cambio.',
  'reminders.permissionTitle': 'Permite el acceso al calendario',
  'reminders.permissionMessage':
    'Porchlight necesita acceso completo para mantener al día su propio calendario. Nunca cambia tus otros calendarios ni lee sus eventos.',
};
