import type { Instant } from '@installbay/domain/days';
import { obstacleTo } from '@installbay/domain/renewals/rules';
import MessageSquare from 'lucide-react-native/icons/message-square';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  DetailList,
  Header,
  PendingScreen,
  RECORD_ICONS,
  Screen,
} from '@/components';
import { useList } from '@/hooks/useList';
import { useRead } from '@/hooks/useRead';
import type { ScreenProps } from '@/navigation/types';
import { VehicleHero } from '@/screens/vehicles/VehicleHero';
import { renewalsService } from '@/services/renewals.service';
import { RenewalPill } from '../RenewalPill';
import { ChangeExpirySheet, type ExpirySuggestion } from './ChangeExpirySheet';
import { FollowUpEntry } from './FollowUpEntry';
import { ObstacleNotice } from './ObstacleNotice';
import { PartPayments } from './PartPayments';
import { RenewalFooter } from './RenewalFooter';
import { RenewalRows } from './RenewalRows';

export function RenewalScreen({ route }: ScreenProps<'Renewal'>): ReactElement {
  const { t } = useTranslation();
  const { vehicleId } = route.params;
  const read = useRead(renewalsService.getRenewal, vehicleId);
  const followUps = useList(renewalsService.listFollowUps, vehicleId);
  const [suggestion, setSuggestion] = useState<ExpirySuggestion | null>(null);
  const renewal = read.data;
  if (!renewal) {
    return <PendingScreen title={t('renewals.renewal')} read={read} />;
  }

  const obstacle = obstacleTo(renewal);
  const changeExpiry = (): void =>
    setSuggestion({ expiryAfter: renewal.renewalExpiry ?? '', reason: '' });
  const renderHeader = (savedAt: Instant | null): ReactElement => (
    <>
      <VehicleHero
        vehicle={renewal}
        icon={RECORD_ICONS.renewal}
        pill={<RenewalPill renewal={renewal} />}
        savedAt={savedAt}
      />
      {obstacle && <ObstacleNotice renewal={renewal} obstacle={obstacle} />}
      <RenewalRows renewal={renewal} onChangeExpiry={changeExpiry} />
      <PartPayments renewal={renewal} onRenew={setSuggestion} />
    </>
  );

  return (
    <Screen>
      <Header title={t('renewals.renewal')} glows />
      <DetailList
        record={read}
        list={followUps}
        layout="timeline"
        renderHeader={renderHeader}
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
