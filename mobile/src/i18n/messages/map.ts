import { defineMessages } from '../defineMessages';

export const mapMessages = defineMessages({ fr: {}, en: {} });
