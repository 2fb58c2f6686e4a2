import type { LucideIcon } from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Flag from 'lucide-react-native/icons/flag';
import MapIcon from 'lucide-react-native/icons/map';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Send from 'lucide-react-native/icons/send';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsLargeText } from '../../theme/layout';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { InformationScreen } from './InformationScreen';
import { SettingsGroup } from './SettingsGroup';

interface PrivacyFactProps {
  topic: 'alerts' | 'reports' | 'history' | 'logs' | 'mapbox' | 'pushes';
  icon: LucideIcon;
}

function PrivacyFact({ topic, icon }: PrivacyFactProps): ReactElement {
  const { t } = useTranslation();
  const directionClass = useIsLargeText() ? 'flex-col' : 'flex-row';
  return (
    <View accessible className={`gap-x-3 gap-y-1 py-3 ${directionClass}`}>
      <View className="pt-px">
        <Icon icon={icon} color="accent" />
      </View>
      <View className="shrink gap-0.5">
        <AppText variant="bodyStrong">{t(`settings.privacy.${topic}.title`)}</AppText>
        <AppText variant="detail" color="textSecondary">
          {t(`settings.privacy.${topic}.message`)}
        </AppText>
      </View>
    </View>
  );
}

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <InformationScreen
      title={t('settings.privacy.title')}
      subtitle={t('settings.privacy.subtitle')}
    >
      <View accessible className="mt-1 gap-1 rounded-card bg-accent-container p-4">
        <View className="mb-2 size-10 items-center justify-center rounded-button bg-accent">
          <Icon icon={ShieldCheck} size={22} color="onAccent" />
        </View>
        <AppText variant="price">{t('settings.privacy.position.title')}</AppText>
        <AppText variant="detail">{t('settings.privacy.position.message')}</AppText>
      </View>
      <SettingsGroup title={t('settings.privacy.relayGroup')}>
        <PrivacyFact topic="alerts" icon={Bell} />
        <PrivacyFact topic="reports" icon={Flag} />
        <PrivacyFact topic="history" icon={ChartLine} />
        <PrivacyFact topic="logs" icon={ScrollText} />
      </SettingsGroup>
      <SettingsGroup
        title={t('settings.privacy.thirdPartyGroup')}
        footer={t('settings.privacy.footer')}
      >
        <PrivacyFact topic="mapbox" icon={MapIcon} />
        <PrivacyFact topic="pushes" icon={Send} />
      </SettingsGroup>
    </InformationScreen>
  );
}
