import { skipToken } from '@reduxjs/toolkit/query/react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Body, Header, SavedDataBanner, Screen, SearchBox } from '@/components';
import { useList } from '@/hooks/useList';
import { useSearch } from '@/hooks/useSearch';
import { homeService } from '@/services/home.service';
import { BestMatches } from './BestMatches';
import { SearchGuide } from './SearchGuide';

export function SearchScreen(): ReactElement {
  const { t } = useTranslation();
  const search = useSearch();
  const { query } = search;
  const results = useList(homeService.search, query ? { q: query } : skipToken);
  return (
    <Screen>
      <Header title={t('common.search')}>
        <SearchBox search={search} hint={t('home.search.hint')} autoFocus />
      </Header>
      <SavedDataBanner savedAt={results.savedAt} />
      <Body>
        {query ? (
          <BestMatches query={query} results={results} />
        ) : (
          <SearchGuide />
        )}
      </Body>
    </Screen>
  );
}
