import { defineMessages } from '../defineMessages';

export const filtersMessages = defineMessages({ fr: {}, en: {} });
