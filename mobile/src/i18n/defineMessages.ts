/** Makes a key that is missing in English a type error. */
export function defineMessages<Messages>(translations: {
  fr: Messages;
  en: NoInfer<Messages>;
}): Record<'fr' | 'en', Messages> {
  return translations;
}
