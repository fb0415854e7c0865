import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../../components/Dialog';

/** While `isEnabled`, asks before the back button, the back gesture or Android Back takes effect. */
export function DiscardGuard({ isEnabled }: { isEnabled: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isEnabled, ({ data }) => setBlockedAction(data.action));

  if (!blockedAction) return null;
  return (
    <Dialog
      icon="create-outline"
      tone="danger"
      title={t('eventForm.discardTitle')}
      message={t('eventForm.discardMessage')}
      cancelLabel={t('eventForm.keepEditing')}
      onClose={() => setBlockedAction(null)}
      confirmAction={{
        label: t('eventForm.discard'),
        onPress: () => {
          setBlockedAction(null);
          navigation.dispatch(blockedAction);
        },
      }}
    />
  );
}
