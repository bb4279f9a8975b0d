import { addDays, type Day } from '@installbay/domain/days';
import { whyNotFollowUpOn } from '@installbay/domain/renewals/rules';
import { followUpSchema } from '@installbay/domain/renewals/schemas';
import {
  FOLLOW_UP_OUTCOMES,
  type FollowUpOutcome,
} from '@installbay/domain/renewals/types';
import type { FieldRefusals } from '@installbay/domain/validation';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  DayField,
  FormScreen,
  Labelled,
  SectionTitle,
  Segments,
  TextField,
} from '@/components';
import { useDates } from '@/hooks/useDates';
import { useForm, type FieldBinding } from '@/hooks/useForm';
import { useToast } from '@/hooks/useToast';
import type { ScreenProps } from '@/navigation/types';
import { renewalsService } from '@/services/renewals.service';
import { dotted } from '@/utils/dotted';

const USUAL_WAITS_IN_DAYS = [1, 3, 7];

const BLANK_FOLLOW_UP: {
  outcome: FollowUpOutcome | null;
  note: string;
  nextDate: Day;
} = { outcome: null, note: '', nextDate: '' };

export function NewFollowUpScreen({
  route,
  navigation,
}: ScreenProps<'NewFollowUp'>): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const { today } = useDates();
  const { id, plate, customerName } = route.params;
  const form = useForm({
    draftName: `followUp/${id}`,
    initialValues: BLANK_FOLLOW_UP,
    schema: followUpSchema,
    refusalsOf(followUp): FieldRefusals {
      const nextDate = whyNotFollowUpOn(followUp.nextDate, today);
      return nextDate ? { nextDate } : {};
    },
    endpoint: renewalsService.addFollowUp,
    toRequest: followUp => ({ id, ...followUp }),
    onSaved() {
      toast(t('renewals.followUpSaved'));
      navigation.goBack();
    },
  });
  const outcomes = FOLLOW_UP_OUTCOMES.map(value => ({
    value,
    label: t(`followUpOutcome.${value}`),
  }));

  return (
    <FormScreen
      form={form}
      title={t('renewals.addFollowUp')}
      subtitle={dotted(plate, customerName)}
      submit={{ label: t('renewals.saveFollowUp'), icon: CircleCheck }}
    >
      <SectionTitle title={t('renewals.thisCallTitle')} />
      <Card>
        <Labelled label={t('renewals.outcome')} error={form.errors.outcome}>
          <Segments options={outcomes} {...form.field('outcome')} />
        </Labelled>
        <TextField
          label={t('renewals.note')}
          multiline
          {...form.field('note')}
        />
      </Card>
      <SectionTitle title={t('renewals.nextCallTitle')} />
      <NextDateCard {...form.field('nextDate')} />
    </FormScreen>
  );
}

function NextDateCard(field: FieldBinding<Day>): ReactElement {
  const { t } = useTranslation();
  const { today } = useDates();
  const usualDates = USUAL_WAITS_IN_DAYS.map(count => ({
    value: addDays(today, count),
    label: count === 1 ? t('common.tomorrow') : t('renewals.inDays', { count }),
  }));
  return (
    <Card>
      <Segments of={t('renewals.nextDate')} options={usualDates} {...field} />
      <DayField
        label={t('renewals.nextDate')}
        hint={t('renewals.nextDateHint')}
        isOptional
        {...field}
      />
    </Card>
  );
}
