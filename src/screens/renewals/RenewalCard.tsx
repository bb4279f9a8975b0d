import {
  hasFee,
  isCallDue,
  openFollowUp,
} from '@installbay/domain/renewals/rules';
import type {
  FollowUpSummary,
  Renewal,
} from '@installbay/domain/renewals/types';
import MessageSquare from 'lucide-react-native/icons/message-square';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Column, Glyph, Row, Text } from '@/components';
import { useDates } from '@/hooks/useDates';
import { useLinks } from '@/hooks/useLinks';
import { useSession } from '@/hooks/useSession';
import { useFormat } from '@/i18n/wording';
import { colors, corners, spacing } from '@/theme';
import { dotted } from '@/utils/dotted';
import { PlateAndPill } from './PlateAndPill';

export function RenewalCard({ renewal }: { renewal: Renewal }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const links = useLinks();
  const { today } = useDates();
  const { company } = useSession();
  const followUp = openFollowUp(renewal, company.timeZone);
  const followUpText = useFollowUpText(followUp);
  const needsCall = followUp !== null && isCallDue(followUp, today);
  const ink = needsCall ? 'accentText' : 'muted';
  return (
    <Card onPress={links.renewal(renewal.id)} style={needsCall && styles.edged}>
      <Column gap="tight">
        <PlateAndPill renewal={renewal} />
        <Row gap="small" align="flex-start">
          <Column grows>
            <Text variant="strong" numberOfLines={2}>
              {renewal.customerName}
            </Text>
          </Column>
          <Text variant="heading">
            {hasFee(renewal)
              ? format.money(renewal.renewalFee)
              : t('renewals.noFee')}
          </Text>
        </Row>
      </Column>
      <View style={[styles.foot, needsCall && styles.tinted]}>
        <Glyph
          icon={needsCall ? PhoneCall : MessageSquare}
          color={ink}
          size={16}
        />
        <Text
          variant={needsCall ? 'control' : 'secondary'}
          color={ink}
          style={styles.words}
        >
          {followUpText}
        </Text>
      </View>
    </Card>
  );
}

function useFollowUpText(followUp: FollowUpSummary | null): string {
  const { t } = useTranslation();
  const format = useFormat();
  const { today, dayOf, nameDay } = useDates();
  if (!followUp) {
    return t('renewals.noFollowUp');
  }
  const { nextDate, createdAt } = followUp;
  const outcome = t(`followUpOutcome.${followUp.outcome}`);
  if (!nextDate) {
    return dotted(outcome, nameDay(dayOf(createdAt)));
  }
  if (nextDate === today) {
    return dotted(outcome, t('renewals.callToday'));
  }
  const sentence = nextDate < today ? 'renewals.callMissed' : 'renewals.callOn';
  return dotted(outcome, t(sentence, { day: format.shortDay(nextDate) }));
}

const styles = StyleSheet.create({
  edged: { borderColor: colors.accent },
  words: { flex: 1 },
  // Reaches through the card's padding to its edges.
  foot: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    marginHorizontal: -spacing.inside,
    marginBottom: -spacing.inside,
    paddingHorizontal: spacing.inside,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderTopColor: colors.line,
    borderBottomLeftRadius: corners.card - 1,
    borderBottomRightRadius: corners.card - 1,
  },
  tinted: {
    borderTopColor: colors.accentTint,
    backgroundColor: colors.accentTint,
  },
});
