import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { Area } from '@/navigation/area';
import { Stack } from '@/navigation/Stack';
import { ReportListScreen } from './ReportListScreen';
import { ReportScreen } from './ReportScreen';

export const reportArea: Area = {
  screens: can =>
    can('reports.view') && (
      <>
        <Stack.Screen name="ReportList" component={ReportListScreen} />
        <Stack.Screen name="Report" component={ReportScreen} />
      </>
    ),
  menu: [
    {
      group: 'money',
      icon: ChartColumn,
      label: 'reports.title',
      hint: 'reports.menuHint',
      isAllowed: can => can('reports.view'),
      open: stack => stack.push('ReportList'),
    },
  ],
};
