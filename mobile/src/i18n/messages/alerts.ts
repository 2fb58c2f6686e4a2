import { defineMessages } from '../defineMessages';

export const alertsMessages = defineMessages({
  fr: { channels: { audible: 'Alertes de prix', silent: 'Alertes de prix, la nuit' } },
  en: { channels: { audible: 'Price alerts', silent: 'Price alerts at night' } },
});
