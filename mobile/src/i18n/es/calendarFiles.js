export default {
  'calendarFiles.import': 'Importar un calendario',
  'calendarFiles.importDescription': 'Desde un archivo .ics, con vista previa',
  'calendarFiles.export': 'Exportar este calendario',
  'calendarFiles.exportDescription': 'Como archivo .ics para otros calendarios',
  'calendarFiles.untitled': '(Sin título)',
  'calendarFiles.reading': 'Leyendo el archivo',
  'calendarFiles.saving': 'Añadiendo los eventos',
  'calendarFiles.sending': 'Enviados {{sentCount}} de {{totalCount}}',
  'calendarFiles.sendingHint':
    'Los eventos están guardados en este dispositivo. Puedes cerrar esto: se envían cuando hay conexión.',
  'calendarFiles.imported_zero': 'El calendario está al día.',
  'calendarFiles.imported_one': 'Se ha importado {{count}} evento.',
  'calendarFiles.imported_other': 'Se han importado {{count}} eventos.',
  'calendarFiles.confirm': 'Importar',
  'calendarFiles.upToDate': 'Tu calendario ya tiene estos eventos.',
  'calendarFiles.noEvents': 'Este archivo no tiene eventos que importar.',
  'calendarFiles.repeats': 'Se repite',
  'calendarFiles.cancelledOccurrence': 'Cancelado en esta fecha',
  'calendarFiles.line': 'Línea {{lineNumber}} del archivo',
  'calendarFiles.count.create_one': '{{count}} nuevo',
  'calendarFiles.count.create_other': '{{count}} nuevos',
  'calendarFiles.count.update': '{{count}} con cambios',
  'calendarFiles.count.delete': '{{count}} por quitar',
  'calendarFiles.count.unchanged': '{{count}} sin cambios',
  'calendarFiles.count.skipped': '{{count}} sin importar',
  'calendarFiles.section.create': 'Nuevos',
  'calendarFiles.section.update': 'Cambian según el archivo',
  'calendarFiles.section.delete': 'Se quitan según el archivo',
  'calendarFiles.section.skipped': 'No se pueden importar',
  'calendarFiles.section.adjusted': 'Revísalos tras importar',
  'calendarFiles.warning.cancelled': 'El archivo lo marca como cancelado.',
  'calendarFiles.warning.superseded': 'El archivo tiene también una versión más reciente, que se usa en su lugar.',
  'calendarFiles.warning.file-truncated':
    'El archivo está cortado y pueden faltar eventos. Prueba a descargarlo de nuevo.',
  'calendarFiles.warning.incomplete-event': 'El archivo se corta en mitad de este evento.',
  'calendarFiles.warning.invalid-start': 'Falta su fecha de inicio o no es una fecha real.',
  'calendarFiles.warning.not-an-event':
    'Es una tarea, una nota de diario o un registro de disponibilidad, no un evento.',
  'calendarFiles.warning.out-of-range': 'Una de sus fechas queda demasiado lejos en el pasado o el futuro.',
  'calendarFiles.warning.repeat-empty': 'Su repetición termina antes de empezar.',
  'calendarFiles.warning.repeat-too-complex':
    'Combina varias reglas de repetición de un modo que no se puede copiar con exactitud. Añádelo a mano.',
  'calendarFiles.warning.repeat-too-frequent': 'Se repite por horas o minutos. El límite es una vez al día.',
  'calendarFiles.warning.invalid-end': 'Su fin es ilegible o anterior al inicio, así que solo se conserva el inicio.',
  'calendarFiles.warning.invalid-repeat': 'No se puede leer su repetición, así que solo se conserva la primera fecha.',
  'calendarFiles.warning.partial-repeat':
    'Parte de su repetición no se puede usar, y algunas fechas u horas pueden variar.',
  'calendarFiles.warning.unknown-time-zone': 'La zona horaria «{{zone}}» es desconocida, así que se usa la tuya.',
  'calendarFiles.warning.approximate-time-zone':
    'Se repite en la zona horaria más parecida a «{{zone}}». Revisa las semanas del cambio de hora.',
  'calendarFiles.warning.malformed-line': 'Una de sus líneas está dañada y se omite.',
  'calendarFiles.warning.invalid-characters':
    'Algunas letras no se pueden leer porque el archivo no está guardado como UTF-8.',
  'calendarFiles.warning.note-shortened': 'Su nota se recorta al límite de {{limit}} caracteres.',
  'calendarFiles.warning.text-moved-to-note':
    'En un título caben {{titleLimit}} caracteres y en un lugar {{locationLimit}}, así que el texto completo está en su nota.',
  'error.calendar-file-invalid':
    'Esto no es un archivo de calendario. Elige uno que termine en .ics; si tienes un .zip, descomprímelo antes.',
  'error.calendar-file-encoding':
    'Este archivo está guardado como UTF-16. Guárdalo como UTF-8 o expórtalo de nuevo desde el otro calendario.',
  'error.calendar-file-too-large': 'Este archivo es demasiado grande. El límite es de {{limit}} MB.',
  'error.calendar-file-too-many-events':
    'Este archivo tiene demasiados eventos. El límite es de {{limit, number}}, y otras tantas fechas añadidas o canceladas en las repeticiones.',
  'error.calendar-empty': 'Todavía no hay eventos que exportar.',
};
