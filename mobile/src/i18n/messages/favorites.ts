import { defineMessages } from '../defineMessages';

export const favoritesMessages = defineMessages({ fr: {}, en: {} });
