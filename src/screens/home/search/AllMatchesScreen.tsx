import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Header, PagedList, SavedDataBanner, Screen } from '@/components';
import { useList } from '@/hooks/useList';
import type { ScreenProps } from '@/navigation/types';
import { homeService } from '@/services/home.service';
import { layoutOf, MatchRow } from './MatchRow';

export function AllMatchesScreen({
  route,
}: ScreenProps<'AllMatches'>): ReactElement {
  const { t } = useTranslation();
  const { kind, query } = route.params;
  const matches = useList(homeService.search, { q: query, kind });
  return (
    <Screen>
      <Header
        title={t(`home.search.kinds.${kind}`)}
        subtitle={t('home.search.matching', { query })}
      />
      <SavedDataBanner savedAt={matches.savedAt} />
      <PagedList
        list={matches}
        layout={layoutOf(kind)}
        renderItem={match => <MatchRow match={match} />}
        empty={{
          icon: SearchX,
          title: t('common.noMatch', { search: query }),
          message: t('common.noMatchHint'),
        }}
      />
    </Screen>
  );
}
