import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useRuntime } from '../../runtime/RuntimeProvider';
import { useDraft } from '../../store/draftsStore';
import { MAX_LABEL_LENGTH, setFavoriteLabel, type Favorite } from '../../store/favoritesStore';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Divider } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { TextField } from '../ui/TextField';
import { useFavoriteActions, type FavoriteAction } from './useFavoriteActions';

function ActionRow({ name, label, icon, run }: FavoriteAction): ReactElement {
  const isDestructive = name === 'remove';
  return (
    <Pressable
      role="button"
      onPress={run}
      className="min-h-12 flex-row items-center gap-3 py-2 active:opacity-70"
    >
      <Icon icon={icon} color={isDestructive ? 'danger' : 'accent'} />
      <AppText color={isDestructive ? 'danger' : 'textPrimary'} className="flex-1">
        {label}
      </AppText>
    </Pressable>
  );
}

interface FavoriteEditFormProps {
  favorite: Favorite;
  onDone: () => void;
}

/** The content of the edit sheet: the label, then move and remove. */
export function FavoriteEditForm({ favorite, onDone }: FavoriteEditFormProps): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const actions = useFavoriteActions(favorite);
  const draft = useDraft(`label/${favorite.stationId}`, favorite.label ?? '');

  function handleSave(): void {
    setFavoriteLabel(runtime, favorite.stationId, draft.value);
    draft.clear();
    onDone();
  }

  return (
    <View className="gap-3">
      <TextField
        isInSheet
        label={t('favorites.label.field')}
        placeholder={t('favorites.label.placeholder')}
        hint={t('favorites.label.hint', { length: draft.value.length, max: MAX_LABEL_LENGTH })}
        value={draft.value}
        maxLength={MAX_LABEL_LENGTH}
        returnKeyType="done"
        onChangeText={draft.setValue}
        onSubmitEditing={handleSave}
      />
      <Button label={t('common.save')} onPress={handleSave} />
      <View>
        {actions.map((action, index) => (
          <Fragment key={action.name}>
            {index > 0 && <Divider />}
            <ActionRow
              {...action}
              run={() => {
                onDone();
                action.run();
              }}
            />
          </Fragment>
        ))}
      </View>
    </View>
  );
}
