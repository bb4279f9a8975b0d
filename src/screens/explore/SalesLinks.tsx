import CirclePlay from 'lucide-react-native/icons/circle-play';
import ExternalLink from 'lucide-react-native/icons/external-link';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Glyph, RecordRow, RowGroup } from '@/components';
import { useOutsideApps } from '@/hooks/useOutsideApps';
import { useConfig } from '@/platform/environment';

export function SalesLinks(): ReactElement {
  const { t } = useTranslation();
  const { openAddress } = useOutsideApps();
  const { demoUrl, salesUrl } = useConfig();
  const leavesTheApp = <Glyph icon={ExternalLink} color="inputEdge" />;
  return (
    <RowGroup>
      <RecordRow
        icon={CirclePlay}
        tone="accent"
        title={t('explore.viewDemo')}
        subtitle={t('explore.viewDemoHint')}
        trailing={leavesTheApp}
        onPress={() => openAddress(demoUrl)}
      />
      <RecordRow
        icon={MessageCircle}
        tone="success"
        title={t('explore.messageSales')}
        subtitle={t('explore.messageSalesHint')}
        trailing={leavesTheApp}
        onPress={() => openAddress(salesUrl)}
      />
    </RowGroup>
  );
}
