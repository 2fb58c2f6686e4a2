import { i18n } from '../../i18n/i18n';
import type { DeliveryState } from '../../store/reportsStore';
import { showToast } from '../ui/toast';

const STATUS_TONES = { sent: 'success', queued: 'accent', failed: 'danger' } as const;

export function showDeliveryToast(
  status: DeliveryState['status'],
  action?: { label: string; onPress: () => void },
): void {
  showToast({ message: i18n.t(`reports.toasts.${status}`), tone: STATUS_TONES[status], action });
}
