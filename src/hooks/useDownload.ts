import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '@/platform/environment';
import { downloadFile, type FileRequest } from '@/services/downloadFile';
import type { Failure } from '@/services/failure';
import { useStoreDispatch } from '@/store/hooks';
import { useToast } from './useToast';

export interface Downloader {
  /** Downloads the file, then shows it in the phone's viewer. */
  open(request: FileRequest): Promise<void>;
  /** Downloads the file, then offers it in the share sheet. */
  share(request: FileRequest): Promise<void>;
  /** The file that is on its way. Null when none is. */
  pending: FileRequest | null;
  /** For `SaveProblem`, with `retry`. */
  failure: Failure | null;
  retry(): void;
  clearFailure(): void;
}

interface Attempt {
  request: FileRequest;
  handOver: 'open' | 'share';
  failure: Failure | null;
}

export function useDownload(): Downloader {
  const { t } = useTranslation();
  const { files } = usePlatform();
  const navigation = useNavigation();
  const dispatch = useStoreDispatch();
  const toast = useToast();
  const [attempt, setAttempt] = useState<Attempt | null>(null);
  const isUnderWay = useRef(false);

  async function run(
    request: FileRequest,
    handOver: Attempt['handOver'],
  ): Promise<void> {
    if (isUnderWay.current) {
      return;
    }
    isUnderWay.current = true;
    setAttempt({ request, handOver, failure: null });
    const outcome = await dispatch(downloadFile(request));
    isUnderWay.current = false;

    if ('failure' in outcome) {
      setAttempt({ request, handOver, failure: outcome.failure });
      return;
    }
    setAttempt(null);
    // Someone who gave up waiting and moved on is not interrupted.
    if (navigation.isFocused()) {
      await files[handOver](outcome.file).catch(() =>
        toast(t('common.noAppForThis'), 'danger'),
      );
    }
  }

  return {
    open: request => run(request, 'open'),
    share: request => run(request, 'share'),
    pending: attempt && !attempt.failure ? attempt.request : null,
    failure: attempt?.failure ?? null,
    retry: () => attempt && run(attempt.request, attempt.handOver),
    clearFailure: () => attempt?.failure && setAttempt(null),
  };
}
