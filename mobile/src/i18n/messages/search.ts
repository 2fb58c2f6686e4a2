import { defineMessages } from '../defineMessages';

export const searchMessages = defineMessages({ fr: {}, en: {} });
