import type { ReportType } from '@centilitre/domain';
import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import DropletOff from 'lucide-react-native/icons/droplet-off';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Tag from 'lucide-react-native/icons/tag';

export const REPORT_TYPE_ICONS: Record<ReportType, LucideIcon> = {
  wrong_price: Tag,
  out_of_stock: DropletOff,
  closed: Ban,
  other: MessageSquareText,
};
