import CloudOff from 'lucide-react-native/icons/cloud-off';
import Eraser from 'lucide-react-native/icons/eraser';
import LogOut from 'lucide-react-native/icons/log-out';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BrandScreen,
  Card,
  EmptyState,
  RecordRow,
  RowGroup,
  Text,
} from '@/components';
import { useSignOut } from '@/hooks/useSignOut';
import { api } from '@/services/api';
import { draftsCleared } from '@/store/drafts.slice';
import { useStoreDispatch } from '@/store/hooks';
import { readsCleared } from '@/store/savedReads.slice';

export function CrashScreen({
  onRestart,
}: {
  onRestart(): void;
}): ReactElement {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const { signOut } = useSignOut();

  // Something kept on the phone may be the cause. The remedy that loses least comes first.
  const remedies = [
    {
      name: 'clearReads',
      icon: CloudOff,
      apply: () => dispatch(readsCleared()),
    },
    {
      name: 'clearDrafts',
      icon: Eraser,
      apply: () => dispatch(draftsCleared()),
    },
    { name: 'signOut', icon: LogOut, apply: signOut },
  ] as const;

  function restart(): void {
    dispatch(api.util.resetApiState());
    onRestart();
  }

  return (
    <BrandScreen>
      <Card isRaised>
        <EmptyState
          icon={TriangleAlert}
          title={t('common.crash.title')}
          message={t('common.crash.message')}
          action={{
            label: t('common.crash.restart'),
            icon: RotateCw,
            onPress: restart,
          }}
        />
      </Card>
      <Text role="heading" variant="label" color="mutedOnBrand">
        {t('common.crash.remedies')}
      </Text>
      <RowGroup>
        {remedies.map(({ name, icon, apply }) => (
          <RecordRow
            key={name}
            icon={icon}
            title={t(`common.crash.${name}`)}
            subtitle={t(`common.crash.${name}Hint`)}
            onPress={() => {
              apply();
              restart();
            }}
          />
        ))}
      </RowGroup>
    </BrandScreen>
  );
}
