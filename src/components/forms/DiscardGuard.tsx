import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { FormControls } from '@/hooks/useForm';
import { ConfirmSheet } from '../modals/ConfirmSheet';

/** Asks before typed work is lost, whether to the header's button, Android's Back or a swipe. */
export function DiscardGuard({
  form,
}: {
  form: FormControls;
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);

  usePreventRemove(form.isDirty, ({ data }) => {
    if (form.isFinished()) {
      navigation.dispatch(data.action);
    } else {
      setLeaving(data.action);
    }
  });

  function discard(action: NavigationAction): void {
    setLeaving(null);
    form.finish();
    navigation.dispatch(action);
  }

  return (
    leaving && (
      <ConfirmSheet
        title={t('common.discardTitle')}
        message={t('common.discardMessage')}
        confirm={{
          label: t('common.discard'),
          onPress: () => discard(leaving),
        }}
        cancelLabel={t('common.keepEditing')}
        isDestructive
        onClose={() => setLeaving(null)}
      />
    )
  );
}
