import { PART_OUTCOMES, type JobDetail } from '@installbay/domain/jobs/types';
import { groupIdentifier } from '@installbay/domain/stock/labels';
import { matchField, namesUnit } from '@installbay/domain/stock/matchField';
import type { Unit } from '@installbay/domain/stock/types';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Card,
  IconButton,
  Pill,
  SectionTitle,
  Segments,
  UnitRow,
} from '@/components';
import type { Form } from '@/hooks/useForm';
import { useLinks } from '@/hooks/useLinks';
import { useOpenScanner } from '@/screens/scanning/scanPurpose';
import { useVerdicts } from '@/screens/scanning/useVerdicts';
import { settledBy, type Verdict } from '@/screens/scanning/verdict';
import { spacing } from '@/theme';
import type { JobValues } from './jobValues';

interface Props {
  form: Form<JobValues>;
}

export function RemovedParts({
  form,
  job,
}: Props & { job: JobDetail }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionTitle title={t('jobs.removedSection')} />
      {job.device && <RemovedPart form={form} unit={job.device} />}
      {job.sim && <RemovedPart form={form} unit={job.sim} />}
    </>
  );
}

function RemovedPart({ form, unit }: Props & { unit: Unit }): ReactElement {
  const { t } = useTranslation();
  const openScanner = useOpenScanner();
  const verdicts = useVerdicts();
  const { kind } = unit;
  const title = t('scanning.title', { context: kind });

  function judge(codes: string[]): Verdict {
    const match = matchField(codes, kind);
    if (namesUnit(match, unit)) {
      confirm();
      return null;
    }
    switch (match.found) {
      case 'none':
        return verdicts.mismatch(match.look, kind);
      case 'several':
        return verdicts.whichOf(match.identifiers, judge);
      case 'identifier':
        return askAboutOther(groupIdentifier(match.identifier));
    }
  }

  function confirm(): void {
    const outcome = form.values[`${kind}Outcome`];
    form.change({
      [`${kind}Scanned`]: true,
      // A part in the technician's hand has been recovered after all.
      [`${kind}Outcome`]: outcome === 'lost' ? 'good' : outcome,
    });
  }

  function askAboutOther(identifier: string): Verdict {
    const notes =
      `${form.values.notes}\n${t('jobs.foundInstead', { identifier })}`.trim();
    return {
      tone: 'accent',
      title: t('jobs.otherUnit', { context: kind }),
      detail: t('jobs.otherUnitDetail', { identifier }),
      choices: [
        {
          label: t('jobs.goOn'),
          choose: settledBy(() =>
            form.change({ notes, [`${kind}Outcome`]: 'lost' }),
          ),
        },
      ],
    };
  }

  const check = form.values[`${kind}Scanned`] ? (
    <Pill label={t('jobs.scanMatches')} tone="success" />
  ) : (
    <IconButton
      label={title}
      icon={ScanLine}
      tone="brand"
      onPress={() =>
        openScanner({
          title,
          hint: t('scanning.hint', { context: kind }),
          judge,
        })
      }
    />
  );

  return (
    <Card style={styles.part}>
      <UnitRow unit={unit} control={check} onPress={useLinks().unit(unit)} />
      <Segments
        of={t(`unitKind.${kind}`)}
        options={PART_OUTCOMES.map(value => ({
          value,
          label: t(`partOutcome.${value}`),
        }))}
        {...form.field(`${kind}Outcome`)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  part: { gap: 0, paddingTop: spacing.tight },
});
