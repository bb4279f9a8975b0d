import type {
  FollowUp,
  FollowUpOutcome,
} from '@installbay/domain/renewals/types';
import Ban from 'lucide-react-native/icons/ban';
import Handshake from 'lucide-react-native/icons/handshake';
import MessageSquare from 'lucide-react-native/icons/message-square';
import PhoneMissed from 'lucide-react-native/icons/phone-missed';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TimelineEntry, type IconSource } from '@/components';
import { useDates } from '@/hooks/useDates';
import type { Tone } from '@/theme';

const LOOKS: Record<FollowUpOutcome, { icon: IconSource; tone: Tone }> = {
  promised: { icon: Handshake, tone: 'success' },
  refused: { icon: Ban, tone: 'neutral' },
  unreachable: { icon: PhoneMissed, tone: 'accent' },
  other: { icon: MessageSquare, tone: 'neutral' },
};

export function FollowUpEntry({
  followUp: { outcome, createdAt, staffName, nextDate, note },
}: {
  followUp: FollowUp;
}): ReactElement {
  const { t } = useTranslation();
  const { nameDay, nameMoment } = useDates();
  const nextCall =
    nextDate && t('renewals.nextCall', { day: nameDay(nextDate) });
  return (
    <TimelineEntry
      {...LOOKS[outcome]}
      title={t(`followUpOutcome.${outcome}`)}
      details={[nameMoment(createdAt), staffName]}
      note={[note, nextCall].filter(Boolean).join('\n')}
    />
  );
}
