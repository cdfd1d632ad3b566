export default {
  'widget.signedOut': 'Inicia sesión para ver las tareas de hoy',
  'widget.empty': 'Hoy no hay nada que hacer',
  'widget.allDone': '¡Todo hecho por hoy!',
  'widget.expired': 'Abre Porchlight para ver las tareas de hoy',
  'widget.streak': 'Racha',
};
