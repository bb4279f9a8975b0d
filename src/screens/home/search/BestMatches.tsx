import type { SearchResults } from '@installbay/domain/home/search';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NoMatch, Pending, RowGroup, SectionTitle } from '@/components';
import type { Read } from '@/hooks/useRead';
import { useStack } from '@/navigation/useStack';
import { layoutOf, MatchRow } from './MatchRow';

interface Props {
  query: string;
  results: Read<SearchResults>;
}

/** The first few matches of each kind. */
export function BestMatches({ query, results }: Props): ReactElement {
  const { t } = useTranslation();
  const stack = useStack();
  if (!results.data) {
    return <Pending read={results} shape={[2, 3]} />;
  }
  const { items, kindsWithMore } = results.data;
  if (items.length === 0) {
    return <NoMatch search={query} />;
  }

  const kinds = [...new Set(items.map(match => match.kind))];
  const sections = kinds.map(kind => {
    const rows = items
      .filter(match => match.kind === kind)
      .map(match => <MatchRow key={match.id} match={match} />);
    const seeAll = {
      label: t('common.seeAll'),
      onPress: () => stack.push('AllMatches', { kind, query }),
    };
    return (
      <Fragment key={kind}>
        <SectionTitle
          title={t(`home.search.kinds.${kind}`)}
          action={kindsWithMore.includes(kind) ? seeAll : undefined}
        />
        {layoutOf(kind) === 'cards' ? rows : <RowGroup>{rows}</RowGroup>}
      </Fragment>
    );
  });
  return <>{sections}</>;
}
