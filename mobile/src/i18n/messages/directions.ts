import { defineMessages } from '../defineMessages';

export const directionsMessages = defineMessages({ fr: {}, en: {} });
