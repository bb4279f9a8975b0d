import { obstacleTo } from '@installbay/domain/renewals/rules';
import CalendarCog from 'lucide-react-native/icons/calendar-cog';
import MessageSquare from 'lucide-react-native/icons/message-square';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  CallButton,
  Header,
  PagedList,
  PendingScreen,
  RECORD_ICONS,
  RecordRow,
  RowGroup,
  Screen,
} from '@/components';
import { useLinks } from '@/hooks/useLinks';
import { useList } from '@/hooks/useList';
import { useRead } from '@/hooks/useRead';
import type { ScreenProps } from '@/navigation/types';
import { renewalsService } from '@/services/renewals.service';
import { ChangeExpirySheet, type ExpirySuggestion } from './ChangeExpirySheet';
import { FollowUpEntry } from './FollowUpEntry';
import { ObstacleNotice } from './ObstacleNotice';
import { PartPayments } from './PartPayments';
import { RenewalFooter } from './RenewalFooter';
import { RenewalHero } from './RenewalHero';

export function RenewalScreen({ route }: ScreenProps<'Renewal'>): ReactElement {
  const { t } = useTranslation();
  const links = useLinks();
  const { vehicleId } = route.params;
  const read = useRead(renewalsService.getRenewal, vehicleId);
  const followUps = useList(renewalsService.listFollowUps, vehicleId);
  const [suggestion, setSuggestion] = useState<ExpirySuggestion | null>(null);
  const renewal = read.data;
  if (!renewal) {
    return <PendingScreen title={t('renewals.renewal')} read={read} />;
  }

  const { customerName, customerPhone, renewalExpiry } = renewal;
  const obstacle = obstacleTo(renewal);
  const refresh = (): Promise<unknown> =>
    Promise.all([read.refresh(), followUps.refresh()]);
  const header = (
    <>
      <RenewalHero
        renewal={renewal}
        savedAt={read.savedAt ?? followUps.savedAt}
      />
      {obstacle && <ObstacleNotice renewal={renewal} obstacle={obstacle} />}
      <RowGroup>
        <RecordRow
          icon={RECORD_ICONS.customer}
          title={customerName}
          subtitle={customerPhone}
          control={<CallButton name={customerName} phone={customerPhone} />}
          onPress={links.customer(renewal.customerId)}
        />
        <RecordRow
          icon={RECORD_ICONS.vehicle}
          title={renewal.plate}
          subtitle={t('renewals.openVehicle')}
          onPress={links.vehicle(vehicleId)}
        />
        <RecordRow
          icon={CalendarCog}
          title={t('renewals.changeExpiry')}
          subtitle={t('renewals.changeExpiryHint')}
          onPress={() =>
            setSuggestion({ expiryAfter: renewalExpiry ?? '', reason: '' })
          }
        />
      </RowGroup>
      <PartPayments renewal={renewal} onRenew={setSuggestion} />
    </>
  );

  return (
    <Screen>
      <Header title={t('renewals.renewal')} glows />
      <PagedList
        list={{ ...followUps, refresh }}
        layout="timeline"
        header={header}
        sectionOf={() => t('renewals.followUps')}
        renderItem={followUp => <FollowUpEntry followUp={followUp} />}
        empty={{
          icon: MessageSquare,
          tone: 'neutral',
          title: t('renewals.noFollowUp'),
          message: t('renewals.noFollowUpMessage'),
        }}
      />
      <RenewalFooter renewal={renewal} />
      {suggestion && (
        <ChangeExpirySheet
          renewal={renewal}
          suggestion={suggestion}
          onClose={() => setSuggestion(null)}
        />
      )}
    </Screen>
  );
}
