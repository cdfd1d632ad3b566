export default {
  'widget.signedOut': 'Inicia sesión para ver las tareas de hoy',
  'widget.empty': 'Hoy no hay nada que hacer',
  'widget.allDone': '¡Todo hecho por hoy!',
  'widget.streak': 'Racha',
};
