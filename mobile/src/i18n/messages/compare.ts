import { defineMessages } from '../defineMessages';

export const compareMessages = defineMessages({ fr: {}, en: {} });
