import {
  FILE_FORMATS,
  MEDIA_TYPES,
  type FileFormat,
} from '@installbay/domain/reports/files';
import Download from 'lucide-react-native/icons/download';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Footer, MenuButton, Notice, SaveProblem } from '@/components';
import type { Downloader } from '@/hooks/useDownload';
import type { FileRequest } from '@/services/downloadFile';

interface Props {
  downloader: Downloader;
  fileIn(format: FileFormat): FileRequest;
}

export function ShareButton({ downloader, fileIn }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <MenuButton
      title={t('reports.share')}
      icon={Share}
      actions={FILE_FORMATS.map(format => ({
        label: t(`reports.shareAs.${format}`),
        hint: t(`reports.formatHints.${format}`),
        icon: format === 'pdf' ? FileText : FileSpreadsheet,
        onPress: () => downloader.share(fileIn(format)),
      }))}
    />
  );
}

export function DownloadFooter({ downloader, fileIn }: Props): ReactElement {
  const { t } = useTranslation();
  const { pending, failure, retry } = downloader;
  const notice = pending ? (
    <Notice tone="neutral" icon={Download} title={t('reports.downloading')} />
  ) : (
    <SaveProblem failure={failure} onRetry={retry} />
  );
  return (
    <Footer notice={notice}>
      {(['csv', 'pdf'] as const).map(format => {
        const isBusy = pending?.type === MEDIA_TYPES[format];
        return (
          <Button
            key={format}
            label={t(`reports.formats.${format}`)}
            icon={Download}
            look={format === 'pdf' ? 'accent' : 'outline'}
            grows
            isBusy={isBusy}
            isDisabled={pending !== null && !isBusy}
            onPress={() => downloader.open(fileIn(format))}
          />
        );
      })}
    </Footer>
  );
}
