import { defineMessages } from '../defineMessages';

export const reportsMessages = defineMessages({ fr: {}, en: {} });
