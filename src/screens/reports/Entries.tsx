import type {
  ReportedRecord,
  ReportEntry,
} from '@installbay/domain/reports/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordRow, RowGroup, SectionTitle } from '@/components';
import { useDates } from '@/hooks/useDates';
import { useLinks, type Link, type Links } from '@/hooks/useLinks';
import { useFormat } from '@/i18n/wording';
import { dotted } from '@/utils/dotted';
import { CATEGORY_LOOKS } from './looks';

interface Props {
  title: string;
  entries: ReportEntry[];
}

export function Entries({ title, entries }: Props): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const links = useLinks();
  const { nameDay } = useDates();
  if (entries.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle title={title} />
      <RowGroup>
        {entries.map(({ amount, category, ...entry }) => (
          <RecordRow
            key={entry.id}
            {...CATEGORY_LOOKS[category]}
            title={dotted(amount && format.money(amount), entry.title)}
            subtitle={dotted(
              nameDay(entry.day),
              t(`reportRow.${category}`),
              entry.detail,
            )}
            onPress={linkTo(entry.record, links)}
          />
        ))}
      </RowGroup>
    </>
  );
}

function linkTo(record: ReportedRecord, links: Links): Link {
  switch (record.type) {
    case 'job':
      return links.job(record);
    case 'unit':
      return links.unit(record);
    default:
      return links[record.type](record.id);
  }
}
