import type { FileFormat } from '@installbay/domain/reports/files';
import {
  describeRange,
  PRESETS,
  rangeOf,
} from '@installbay/domain/reports/ranges';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Body, Header, Pending, SavedDataBanner, Screen } from '@/components';
import { useDates } from '@/hooks/useDates';
import { useDownload } from '@/hooks/useDownload';
import { useRead } from '@/hooks/useRead';
import { useWording } from '@/i18n/wording';
import type { ScreenProps } from '@/navigation/types';
import type { FileRequest } from '@/services/downloadFile';
import { reportFile, reportsService } from '@/services/reports.service';
import { DownloadFooter, ShareButton } from './FileActions';
import { PeriodChips, type Period } from './PeriodChips';
import { Summary } from './Summary';

export function ReportScreen({ route }: ScreenProps<'Report'>): ReactElement {
  const { name } = route.params;
  const { t } = useTranslation();
  const wording = useWording();
  const { today } = useDates();
  const downloader = useDownload();
  const [period, setPeriod] = useState<Period>(PRESETS[name][0]);
  const range = typeof period === 'string' ? rangeOf(period, today) : period;
  const read = useRead(reportsService.getReport, { name, ...range });

  function fileIn(format: FileFormat): FileRequest {
    return reportFile(name, range, format, today);
  }

  function changePeriod(chosen: Period): void {
    // Retry would otherwise fetch the dates that are no longer on screen.
    downloader.clearFailure();
    setPeriod(chosen);
  }

  return (
    <Screen>
      <Header
        title={t(`reportName.${name}`)}
        subtitle={describeRange(range, wording)}
        actions={<ShareButton downloader={downloader} fileIn={fileIn} />}
      />
      <SavedDataBanner savedAt={read.savedAt} />
      <Body onRefresh={read.refresh}>
        <PeriodChips
          presets={PRESETS[name]}
          period={period}
          range={range}
          onChange={changePeriod}
        />
        {read.data ? (
          <Summary name={name} summary={read.data} />
        ) : (
          <Pending read={read} shape={[2, 3, 3]} />
        )}
      </Body>
      <DownloadFooter downloader={downloader} fileIn={fileIn} />
    </Screen>
  );
}
