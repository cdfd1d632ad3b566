export const LANGUAGES = ['en', 'es'];
