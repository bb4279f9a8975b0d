import { searchableBy } from '@installbay/domain/home/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RECORD_ICONS, RecordRow, RowGroup, SectionTitle } from '@/components';
import { useSession } from '@/hooks/useSession';

/** Shown until something is typed. */
export function SearchGuide(): ReactElement {
  const { t } = useTranslation();
  const { role } = useSession();
  return (
    <>
      <SectionTitle title={t('home.search.whatToType')} />
      <RowGroup>
        {searchableBy(role).map(kind => (
          <RecordRow
            key={kind}
            icon={RECORD_ICONS[kind === 'job' ? 'install' : kind]}
            title={t(`home.search.kinds.${kind}`)}
            subtitle={t(`home.search.by.${kind}`)}
          />
        ))}
      </RowGroup>
    </>
  );
}
