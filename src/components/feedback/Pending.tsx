import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFailureText } from '@/hooks/useFailureText';
import type { Read } from '@/hooks/useRead';
import { Header } from '../headers/Header';
import { Body } from '../layout/Body';
import { Screen } from '../layout/Screen';
import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';

interface Props {
  read: Read<unknown>;
  /** The rows in each card of the content to come. */
  shape?: number[];
}

/** Stands in for data that has not come: a skeleton, or why it failed. */
export function Pending({
  read: { failure, refresh },
  shape = [6],
}: Props): ReactElement {
  const { t } = useTranslation();
  const describe = useFailureText();
  if (!failure) {
    return <Skeleton shape={shape} />;
  }
  return (
    <EmptyState
      icon={failure.kind === 'unreachable' ? CloudOff : CircleAlert}
      tone="danger"
      title={t('common.couldNotLoad')}
      message={describe(failure)}
      action={{ label: t('common.retry'), icon: RotateCw, onPress: refresh }}
    />
  );
}

/** A whole detail page or form, until its record has come. */
export function PendingScreen({
  title,
  read,
  shape = [2, 3],
}: Props & { title: string }): ReactElement {
  return (
    <Screen>
      <Header title={title} />
      <Body>
        <Pending read={read} shape={shape} />
      </Body>
    </Screen>
  );
}
