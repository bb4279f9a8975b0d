import type { ReactElement } from 'react';
import {
  Body,
  Header,
  Hero,
  Monogram,
  Pending,
  SavedDataBanner,
  Screen,
} from '@/components';
import { useRead } from '@/hooks/useRead';
import { useSession } from '@/hooks/useSession';
import {
  WorkDayFigures,
  WorkDaySections,
} from '@/screens/jobs/workDay/WorkDay';
import { homeService } from '@/services/home.service';

export function HomeScreen(): ReactElement {
  const { staff, company } = useSession();
  const home = useRead(homeService.getHome, undefined);
  const work = home.data?.work;
  return (
    <Screen>
      <Header
        title={staff.name}
        subtitle={company.name}
        leading={<Monogram of={staff.name} look="person" />}
        glows
      />
      <SavedDataBanner savedAt={home.savedAt} />
      <Body onRefresh={home.refresh}>
        {!home.data && <Pending read={home} shape={[1, 2, 3]} />}
        {work && <Hero card={<WorkDayFigures work={work} />} />}
        {work && <WorkDaySections work={work} />}
      </Body>
    </Screen>
  );
}
