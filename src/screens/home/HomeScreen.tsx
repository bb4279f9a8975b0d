import { searchableBy } from '@installbay/domain/home/search';
import SearchIcon from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Body, Header, Hero, IconButton, Monogram, Screen } from '@/components';
import { useRead } from '@/hooks/useRead';
import { useSession } from '@/hooks/useSession';
import { useStack } from '@/navigation/useStack';
import { ScanToOpenButton } from '@/screens/stock/ScanToOpenButton';
import { homeService } from '@/services/home.service';
import { HomeSections } from './HomeSections';
import { LeadCard } from './LeadCard';
import { PendingHome } from './PendingHome';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const stack = useStack();
  const { staff, role, company, can } = useSession();
  const read = useRead(homeService.getHome, undefined);
  const home = read.data;
  return (
    <Screen>
      <Header
        title={staff.name}
        subtitle={company.name}
        leading={<Monogram of={staff.name} look="person" />}
        actions={
          <>
            {searchableBy(role).length > 0 && (
              <IconButton
                label={t('common.search')}
                icon={SearchIcon}
                tone="glass"
                onPress={() => stack.push('Search')}
              />
            )}
            {can('stock.view') && <ScanToOpenButton />}
          </>
        }
        glows
      />
      <Body onRefresh={read.refresh}>
        {home ? (
          <>
            <Hero card={<LeadCard home={home} />} savedAt={read.savedAt} />
            <HomeSections home={home} />
          </>
        ) : (
          <PendingHome read={read} />
        )}
      </Body>
    </Screen>
  );
}
