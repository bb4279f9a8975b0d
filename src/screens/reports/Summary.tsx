import type {
  ReportFigure,
  ReportName,
  ReportSummary,
} from '@installbay/domain/reports/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Bar,
  Card,
  EmptyState,
  FigureTile,
  Row,
  SectionTitle,
} from '@/components';
import { useFormat } from '@/i18n/wording';
import { Entries } from './Entries';
import { CATEGORY_LOOKS, REPORT_LOOKS } from './looks';

interface Props {
  name: ReportName;
  summary: ReportSummary;
}

export function Summary({ name, summary }: Props): ReactElement {
  const { t } = useTranslation();
  if (summary.rowCount === 0) {
    return (
      <EmptyState
        icon={REPORT_LOOKS[name].icon}
        title={t('report.empty')}
        message={t(`reports.empty.${name}`)}
      />
    );
  }
  return (
    <>
      <Figures figures={summary.figures} />
      <Bars name={name} summary={summary} />
      <Entries title={t('reports.latest')} entries={summary.latest} />
      <Entries title={t('reports.upcoming')} entries={summary.upcoming} />
    </>
  );
}

function Figures({ figures }: { figures: ReportFigure[] }): ReactElement[] {
  const { t } = useTranslation();
  const format = useFormat();
  const rowStarts = [...figures.keys()].filter(index => index % 2 === 0);
  return rowStarts.map(start => (
    <Row key={start} align="stretch">
      {figures.slice(start, start + 2).map(({ category, count, amount }) => (
        <FigureTile
          key={category}
          {...CATEGORY_LOOKS[category]}
          label={t(`reportCategory.${category}`)}
          value={format.number(count)}
          caption={amount ? format.money(amount) : undefined}
        />
      ))}
    </Row>
  ));
}

function Bars({ name, summary }: Props): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { bars, measure, total } = summary;
  const show = measure === 'amount' ? format.money : format.number;
  // A bar is below zero when more commission was taken back than earned.
  const longest = Math.max(0, ...bars.map(bar => Math.abs(Number(bar.value))));
  if (longest === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle title={t(`reportBars.${name}`)} note={show(total)} />
      <Card>
        {bars.map(({ id, label, value }) => (
          <Bar
            key={id}
            label={label}
            value={show(value)}
            share={Number(value) / longest}
          />
        ))}
      </Card>
    </>
  );
}
