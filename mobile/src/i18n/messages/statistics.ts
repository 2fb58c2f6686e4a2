import { defineMessages } from '../defineMessages';

export const statisticsMessages = defineMessages({ fr: {}, en: {} });
