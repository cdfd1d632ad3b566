export const MAIL_TEXTS = {
  en: {
    'signIn.subject': 'Sign in to Porchlight',
    'signIn.body':
      'Enter this code in Porchlight to sign in:\n\n{{code}}\n\nOr open this link on your phone:\n{{link}}',
    'resetPassword.subject': 'Choose a new Porchlight password',
    'resetPassword.body':
      'Enter this code in Porchlight to choose a new password:\n\n{{code}}\n\nOr open this link on your phone:\n{{link}}',
    'verifyEmail.subject': 'Verify your address for Porchlight',
    'verifyEmail.body':
      'Enter this code in Porchlight to verify your address:\n\n{{code}}\n\nOr open this link on your phone:\n{{link}}',
    'emailCode.footer':
      'It works once, for {{minuteCount}} minutes. Don’t pass it on to anyone. If you didn’t ask for it, you can ignore this e-mail.',
    'linkPage.title': 'Continue in the app',
    'linkPage.open': 'Open Porchlight',
    'linkPage.codeHint': 'No Porchlight on this device? Install it on your phone, then enter this code there.',
  },
  es: {
    'signIn.subject': 'Inicia sesión en Porchlight',
    'signIn.body':
      'Escribe este código en Porchlight para iniciar sesión:\n\n{{code}}\n\nO abre este enlace en tu teléfono:\n{{link}}',
    'resetPassword.subject': 'Elige una nueva contraseña de Porchlight',
    'resetPassword.body':
      'Escribe este código en Porchlight para elegir una nueva contraseña:\n\n{{code}}\n\nO abre este enlace en tu teléfono:\n{{link}}',
    'verifyEmail.subject': 'Verifica tu correo en Porchlight',
    'verifyEmail.body':
      'Escribe este código en Porchlight para verificar tu correo:\n\n{{code}}\n\nO abre este enlace en tu teléfono:\n{{link}}',
    'emailCode.footer':
      'Sirve una sola vez, durante {{minuteCount}} minutos. No se lo des a nadie. Si no lo has pedido, puedes ignorar este correo.',
    'linkPage.title': 'Continúa en la aplicación',
    'linkPage.open': 'Abrir Porchlight',
    'linkPage.codeHint':
      '¿No tienes Porchlight en este dispositivo? Instálalo en tu teléfono y escribe allí este código.',
  },
};
