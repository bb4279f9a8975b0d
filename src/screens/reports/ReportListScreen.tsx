import { REPORT_NAMES } from '@installbay/domain/reports/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Body, Header, RecordRow, RowGroup, Screen } from '@/components';
import { useStack } from '@/navigation/useStack';
import { REPORT_LOOKS } from './looks';

export function ReportListScreen(): ReactElement {
  const { t } = useTranslation();
  const stack = useStack();
  return (
    <Screen>
      <Header title={t('reports.title')} subtitle={t('reports.menuHint')} />
      <Body>
        <RowGroup>
          {REPORT_NAMES.map(name => (
            <RecordRow
              key={name}
              {...REPORT_LOOKS[name]}
              title={t(`reportName.${name}`)}
              subtitle={t(`reports.hints.${name}`)}
              onPress={() => stack.push('Report', { name })}
            />
          ))}
        </RowGroup>
      </Body>
    </Screen>
  );
}
