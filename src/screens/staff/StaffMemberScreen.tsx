import type { Instant } from '@installbay/domain/days';
import type { StaffDetail } from '@installbay/domain/staff/types';
import Pencil from 'lucide-react-native/icons/pencil';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Body,
  FiguresCard,
  Header,
  Hero,
  IconButton,
  Identity,
  PendingScreen,
  Pill,
  RECORD_ICONS,
  RecordRow,
  RowGroup,
  Screen,
} from '@/components';
import { useRead } from '@/hooks/useRead';
import { useSession } from '@/hooks/useSession';
import { useFormat } from '@/i18n/wording';
import type { ScreenProps } from '@/navigation/types';
import { staffService } from '@/services/staff.service';
import { dotted } from '@/utils/dotted';
import { ResetPasswordRow } from './ResetPasswordRow';
import { useRoleAreas } from './roles/useRoleAreas';
import { ScheduledJobs } from './ScheduledJobs';

export function StaffMemberScreen({
  route,
  navigation,
}: ScreenProps<'StaffMember'>): ReactElement {
  const { t } = useTranslation();
  const { can, staff } = useSession();
  const areaNamesOf = useRoleAreas();
  const { id } = route.params;
  const read = useRead(staffService.getStaffMember, id);
  const person = read.data;
  if (!person) {
    return <PendingScreen title={t('staff.member')} read={read} />;
  }

  return (
    <Screen>
      <Header
        title={t('staff.member')}
        glows
        actions={
          <IconButton
            label={t('common.edit')}
            icon={Pencil}
            tone="glass"
            onPress={() => navigation.push('EditStaffMember', { id })}
          />
        }
      />
      <Body onRefresh={read.refresh}>
        <StaffHero person={person} savedAt={read.savedAt} />
        <RowGroup>
          <RecordRow
            icon={ShieldCheck}
            title={person.roleName}
            subtitle={dotted(...areaNamesOf(person))}
            onPress={() => navigation.push('Role', { id: person.roleId })}
          />
          {can('reports.view') && (
            <RecordRow
              icon={RECORD_ICONS.commission}
              tone="success"
              title={t('staff.commissionEarned')}
              subtitle={t('staff.commissionEarnedHint')}
              onPress={() =>
                navigation.push('Commission', {
                  person: { id, name: person.name },
                })
              }
            />
          )}
          {person.active && id !== staff.id && (
            <ResetPasswordRow person={person} />
          )}
        </RowGroup>
        {person.scheduledJobCount > 0 && <ScheduledJobs person={person} />}
      </Body>
    </Screen>
  );
}

interface HeroProps {
  person: StaffDetail;
  savedAt: Instant | null;
}

function StaffHero({ person, savedAt }: HeroProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const rates = [
    {
      label: t('staff.perInstall'),
      value: format.money(person.installCommission),
    },
    {
      label: t('staff.ofRenewals'),
      value: `${format.number(person.renewalCommissionPct)}%`,
    },
  ];
  const badges = (
    <>
      <Pill
        label={t(
          person.active ? 'staff.status.active' : 'staff.status.inactive',
        )}
        tone={person.active ? 'success' : 'neutral'}
      />
      {person.mustChangePassword && (
        <Pill label={t('staff.noPasswordYet')} tone="accent" />
      )}
    </>
  );
  return (
    <Hero card={<FiguresCard figures={rates} />} savedAt={savedAt}>
      <Identity
        mark={person.name}
        title={person.name}
        lines={[person.email]}
        badges={badges}
      />
    </Hero>
  );
}
