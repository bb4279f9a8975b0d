import type { FirstStep } from '@installbay/domain/home/types';
import Check from 'lucide-react-native/icons/check';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Pill,
  RECORD_ICONS,
  RecordRow,
  RowGroup,
  SectionTitle,
} from '@/components';
import { useStack } from '@/navigation/useStack';

const STEPS = {
  stock: { icon: PackagePlus, opens: 'Receive' },
  customer: { icon: RECORD_ICONS.customer, opens: 'NewCustomer' },
  staff: { icon: UserPlus, opens: 'StaffList' },
  job: { icon: RECORD_ICONS.install, opens: 'NewJob' },
} as const;

export function FirstSteps({ steps }: { steps: FirstStep[] }): ReactElement {
  const { t } = useTranslation();
  const stack = useStack();
  return (
    <>
      <SectionTitle
        title={t('home.firstSteps.title')}
        note={t('home.firstSteps.progress', {
          done: steps.filter(step => step.isDone).length,
          total: steps.length,
        })}
      />
      <RowGroup>
        {steps.map(({ name, isDone }) => (
          <RecordRow
            key={name}
            icon={isDone ? Check : STEPS[name].icon}
            tone={isDone ? 'success' : 'accent'}
            title={t(`home.firstSteps.${name}`)}
            subtitle={isDone ? null : t(`home.firstSteps.${name}Hint`)}
            trailing={
              isDone && <Pill label={t('common.done')} tone="success" />
            }
            onPress={() => stack.push(STEPS[name].opens)}
          />
        ))}
      </RowGroup>
    </>
  );
}
