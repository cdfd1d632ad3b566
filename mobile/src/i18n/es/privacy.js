export default {
  'privacy.sectionTitle': 'Tus datos',
  'privacy.title': 'Privacidad',
  'privacy.hint': 'Qué se guarda y quién lo ve',
  'privacy.link': 'Cómo se tratan tus datos',
  'privacy.headline': 'Tus datos son tuyos',
  'privacy.summary':
    'Porchlight no tiene anuncios ni analítica, y no vende nada. Exporta o elimina tus datos cuando quieras.',
  'privacy.storage.title': 'Qué se guarda',
  'privacy.storage.text': [
    'Tu nombre, correo, foto y preferencias, y lo que añades a un espacio: eventos, mensajes, archivos, comidas, listas, tareas y votos.',
    'Se guarda en Firebase, de Google, cifrado durante el envío y en el almacenamiento. No hay cifrado de extremo a extremo, así que quien gestiona el servicio podría leerlo.',
    'Las notificaciones se eliminan a los 30 días.',
  ].join('\n'),
  'privacy.visibility.title': 'Quién lo ve',
  'privacy.visibility.text': [
    'Solo los miembros de un espacio pueden abrirlo, y quien se une puede leer los mensajes anteriores. Los miembros ven tu nombre, tu foto, tus puntos y hasta dónde has leído en un chat.',
    'Ningún miembro ve tu correo ni tus otros espacios. Las encuestas solo muestran totales. Los adultos ven las tareas y rutinas de todos; los menores y los invitados, las suyas.',
  ].join('\n'),
  'privacy.location.title': 'Tu ubicación',
  'privacy.location.text': [
    'No se comparte hasta que la activas. Solo se guarda tu última posición, y se elimina cuando dejas de compartirla.',
    'Los invitados solo ven el mapa si el propietario lo permite. Una zona segura que te incluye avisa a los adultos del espacio cuando llegas o sales, y esos avisos se guardan 30 días.',
  ].join('\n'),
  'privacy.transfers.title': 'Qué más sale de tu teléfono',
  'privacy.transfers.text': [
    'Un fallo puede enviar un informe técnico a Sentry, sin tu nombre, tus mensajes ni tu ubicación.',
    'Los folletos se leen en tu teléfono y la foto no se sube. En Android, el lector de texto de Google le envía cifras sobre el dispositivo y el uso.',
    'Los mapas son de Apple o de Google, que pueden saber qué zona estás mirando. Como cualquier servidor al que te conectas, ellos y Firebase ven tu dirección IP.',
    'Los códigos de acceso y los correos que pides pasan por un proveedor de correo.',
  ].join('\n'),
  'privacy.device.title': 'Qué se queda en tu teléfono',
  'privacy.device.text': [
    'Una copia de tus espacios, para que funcionen sin conexión. Se borra al cerrar la sesión.',
    'Si copias los eventos al calendario del teléfono, los verán las aplicaciones que puedan leerlo. En Android, otras aplicaciones pueden leer la imagen del widget, que muestra títulos de tareas y una racha.',
  ].join('\n'),
  'privacy.deletion.title': 'Qué se borra al eliminar',
  'privacy.deletion.text': [
    '«Eliminar mis datos», en Ajustes, cierra tu cuenta al instante. Tu perfil, mensajes, archivos, votos y notificaciones se borran en un plazo de 30 días, normalmente en horas, también en los espacios que has dejado.',
    'Los eventos, comidas, listas y tareas compartidos se conservan, sin vínculo contigo. También lo que otras personas hayan escrito o guardado.',
    'El propietario puede eliminar un perfil infantil o un espacio entero. Los demás miembros tienen {{dayCount}} días para exportar antes de que el espacio desaparezca.',
  ].join('\n'),

  'dataExport.title': 'Exportar mis datos',
  'dataExport.hint': 'Tu perfil y lo que has escrito, sin adjuntos',
  'dataExport.attachments':
    'La exportación enumera las fotos y los archivos que enviaste, pero no los incluye. Para conservar uno, ábrelo en su chat y elige Guardar.',
  'dataExport.inProgress': 'Preparando tu archivo…',

  'accountDeletion.title': 'Eliminar mis datos',
  'accountDeletion.hint': 'Cierra tu cuenta para siempre',
  'accountDeletion.offline': 'Para eliminar tus datos hace falta conexión. Inténtalo cuando vuelvas a tenerla.',
  'accountDeletion.removedTitle': 'Qué se elimina',
  'accountDeletion.removedText': [
    'Al instante se cierran todas tus sesiones y sales de todos los espacios. Se detienen la ubicación compartida y las notificaciones.',
    'Tu perfil, foto, mensajes, archivos y votos se borran en un plazo de 30 días, también en los espacios que has dejado.',
  ].join('\n'),
  'accountDeletion.keptTitle': 'Qué se conserva',
  'accountDeletion.keptText':
    'Los eventos, comidas, listas y tareas compartidos se quedan para los demás, sin tu nombre.',
  'accountDeletion.ownedSpaces': 'Espacios de tu propiedad',
  'accountDeletion.outcome.unknown': 'Esperando la lista de miembros…',
  'accountDeletion.outcome.transfer': 'Pasa a ser de {{name}}',
  'accountDeletion.outcome.transfer_pending': 'Pasa a ser de {{name}}, que podrá cancelar su eliminación',
  'accountDeletion.outcome.immediate': 'Se elimina con tu cuenta, junto con sus perfiles infantiles',
  'accountDeletion.outcome.delayed': 'No hay otro adulto, así que se elimina a los {{dayCount}} días',
  'accountDeletion.outcome.delayed_pending': 'No hay otro adulto, así que su eliminación sigue adelante',
  'accountDeletion.promote': 'Hacer adulto a un invitado',
  'accountDeletion.promoteHint': 'Así podrá conservar el espacio',
  'accountDeletion.promotePrompt': 'Elige quién se queda con {{spaceName}} cuando te vayas.',
  'accountDeletion.promoteTitle': '¿Dar el rol de adulto a {{name}}?',
  'accountDeletion.promoteMessage':
    'Desde ahora podrá editar el calendario y ver el mapa. Cuando elimines tus datos, el espacio será suyo y gestionará los perfiles infantiles.',
  'accountDeletion.promoteConfirm': 'Dar el rol',
  'accountDeletion.confirmTitle': '¿Eliminar tus datos para siempre?',
  'accountDeletion.confirmMessage': 'Tu cuenta se cierra ahora, en todos los dispositivos. No se puede deshacer.',
  'accountDeletion.requested': 'Tu cuenta está cerrada y tus datos se están eliminando.',

  'childDeletion.title': 'Eliminar perfil y datos',
  'childDeletion.hint': 'También se borran sus mensajes',
  'childDeletion.confirmTitle': '¿Eliminar el perfil y los datos de {{name}}?',
  'childDeletion.confirmMessage':
    'Sus sesiones se cierran ahora. Sus mensajes, archivos, rutinas y puntos se borran, normalmente en unas horas. No se puede deshacer.',

  'removedChildMessages.title': 'Eliminar los mensajes que quedan',
  'removedChildMessages.hint': 'De perfiles infantiles que ya no están',
  'removedChildMessages.confirmTitle': '¿Eliminar sus mensajes?',
  'removedChildMessages.confirmMessage':
    'Los mensajes y archivos de todos los perfiles infantiles quitados de este espacio se borran, normalmente en unas horas. No se puede deshacer.',
  'removedChildMessages.requested': 'Sus mensajes se están eliminando',

  'spaceDeletion.title': 'Eliminar espacio',
  'spaceDeletion.hint': 'Para todos, con todo su contenido',
  'spaceDeletion.confirmTitle': '¿Eliminar {{spaceName}}?',
  'spaceDeletion.delayedMessage':
    'Avisamos ahora a los miembros, que tienen {{dayCount}} días para exportar sus datos. Hasta entonces puedes cancelar. Después se borra todo el espacio, incluidos los perfiles infantiles.',
  'spaceDeletion.immediateMessage':
    'El espacio se cierra ahora y se borra todo su contenido, incluidos los perfiles infantiles. No se puede deshacer.',
  'spaceDeletion.pendingTitle': 'Este espacio se eliminará el {{date}}',
  'spaceDeletion.pendingText':
    'Se borrará todo su contenido. Hasta entonces puedes guardar una copia de lo que has escrito.',
  'spaceDeletion.pendingTextWithoutOwner':
    'Su propietario se ha ido y no hay otro adulto. Hasta entonces puedes guardar una copia de lo que has escrito.',
  'spaceDeletion.cancel': 'Cancelar eliminación',
  'spaceDeletion.cancelled': 'Este espacio se conserva',

  'notification.spaceDeletionScheduled.title': '{{spaceName}} se va a eliminar',
  'notification.spaceDeletionScheduled.body': 'Exporta tus datos antes del {{purgeAt}}.',
  'notification.spaceDeletionCancelled.title': '{{spaceName}} se conserva',
  'notification.spaceDeletionCancelled.body': 'El propietario ha cancelado su eliminación.',
  'notification.ownershipInherited.title': '{{spaceName}} ahora es tuyo',
  'notification.ownershipInherited.body': 'El propietario anterior ha eliminado su cuenta.',

  'error.space-deletion-pending': 'Este espacio se va a eliminar, así que no puede unirse nadie más.',
  'error.space-deletion-final': 'Ya no se puede cancelar: este espacio se está borrando.',
};
