import { defineMessages } from '../defineMessages';

export const stationMessages = defineMessages({ fr: {}, en: {} });
