import type { Job } from '@installbay/domain/jobs/types';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  AccentBackdrop,
  Column,
  Glyph,
  Pill,
  Plate,
  Row,
  Text,
  Touchable,
} from '@/components';
import { useDates } from '@/hooks/useDates';
import { useStack } from '@/navigation/useStack';
import { colors, corners, spacing } from '@/theme';

export function NextJobCard({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  const stack = useStack();
  const { timeOrDay } = useDates();
  return (
    <Touchable
      onPress={() => stack.push('Job', { id: job.id })}
      style={styles.card}
    >
      <AccentBackdrop />
      <Row>
        <Column grows>
          <Text variant="label" color="brand">
            {t('jobs.day.nextJob', { when: timeOrDay(job.scheduledAt) })}
          </Text>
        </Column>
        <Pill label={t(`jobType.${job.type}`)} tone="brand" />
      </Row>
      <Row>
        <Column gap="tight" grows>
          <Plate plate={job.plate} />
          <Text variant="heading" numberOfLines={2}>
            {job.customerName}
          </Text>
          {job.customerAddress && (
            <Text variant="strong" numberOfLines={2}>
              {job.customerAddress}
            </Text>
          )}
        </Column>
        <Glyph icon={ChevronRight} size={24} />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.small,
    padding: spacing.inside,
    overflow: 'hidden',
    borderRadius: corners.card,
    backgroundColor: colors.accent,
  },
});
