import Bell from 'lucide-react-native/icons/bell';
import Flag from 'lucide-react-native/icons/flag';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDeleteMyData } from '../../hooks/useDataDeletion';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';

const CONSEQUENCES = [
  { key: 'phone', icon: Smartphone },
  { key: 'relay', icon: Bell },
  { key: 'reports', icon: Flag },
] as const;

export function DeleteDataRow(): ReactElement {
  const { t } = useTranslation();
  const deleteMyData = useDeleteMyData();
  const [isOpen, setIsOpen] = useState(false);
  const [isDeleting, setIsDeleting] = useState(false);
  const closeSheet = (): void => setIsOpen(false);

  async function handleConfirm(): Promise<void> {
    setIsDeleting(true);
    await deleteMyData();
    setIsDeleting(false);
    closeSheet();
  }

  return (
    <>
      <ListRow
        label={t('settings.deletion.label')}
        icon={Trash}
        color="danger"
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        onClose={closeSheet}
        title={t('settings.deletion.title')}
        subtitle={t('settings.deletion.subtitle')}
      >
        {CONSEQUENCES.map(({ key, icon }) => (
          <ListRow
            key={key}
            icon={icon}
            label={t(`settings.deletion.${key}.title`)}
            description={t(`settings.deletion.${key}.message`)}
          />
        ))}
        <View className="mt-3 gap-1">
          <Button
            label={t('settings.deletion.confirm')}
            icon={Trash}
            variant="danger"
            isLoading={isDeleting}
            onPress={handleConfirm}
          />
          <Button label={t('common.cancel')} variant="plain" onPress={closeSheet} />
        </View>
      </Sheet>
    </>
  );
}
