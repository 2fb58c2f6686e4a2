import { defineMessages } from '../defineMessages';

export const settingsMessages = defineMessages({ fr: {}, en: {} });
