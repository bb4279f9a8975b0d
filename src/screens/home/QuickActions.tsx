import {
  JOB_PERMISSIONS,
  type Permission,
} from '@installbay/domain/permissions';
import type { ParseKeys } from 'i18next';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import IdCard from 'lucide-react-native/icons/id-card';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Card,
  IconTile,
  RECORD_ICONS,
  Row,
  Text,
  type IconSource,
} from '@/components';
import { useSession } from '@/hooks/useSession';
import { useStack } from '@/navigation/useStack';
import { spacing } from '@/theme';

const ACTIONS_IN_ROW = 4;

interface QuickAction {
  label: ParseKeys;
  icon: IconSource;
  opens:
    | 'NewJob'
    | 'CustomerList'
    | 'InvoiceList'
    | 'Receive'
    | 'ReportList'
    | 'StaffList'
    | 'Settings';
  /** Any one of them will do. Without it, the action is for everyone. */
  needs?: Permission[];
}

/** Most useful first. */
const ACTIONS: QuickAction[] = [
  {
    label: 'home.actions.newJob',
    icon: RECORD_ICONS.install,
    opens: 'NewJob',
    needs: JOB_PERMISSIONS,
  },
  {
    label: 'home.actions.customers',
    icon: Users,
    opens: 'CustomerList',
    needs: ['customers.view'],
  },
  {
    label: 'home.actions.invoices',
    icon: RECORD_ICONS.invoice,
    opens: 'InvoiceList',
    needs: ['billing.view'],
  },
  {
    label: 'home.actions.receive',
    icon: PackagePlus,
    opens: 'Receive',
    needs: ['stock.receive'],
  },
  {
    label: 'home.actions.reports',
    icon: ChartColumn,
    opens: 'ReportList',
    needs: ['reports.view'],
  },
  {
    label: 'home.actions.staff',
    icon: IdCard,
    opens: 'StaffList',
    needs: ['staff.admin'],
  },
  { label: 'home.actions.settings', icon: Settings, opens: 'Settings' },
];

export function QuickActions(): ReactElement {
  const { t } = useTranslation();
  const stack = useStack();
  const { can } = useSession();
  const allowed = ACTIONS.filter(({ needs }) => !needs || can(...needs));
  return (
    <Row gap="small" align="stretch" wraps>
      {allowed.slice(0, ACTIONS_IN_ROW).map(({ label, icon, opens }) => (
        <Card
          key={opens}
          onPress={() => stack.push(opens)}
          style={styles.action}
        >
          <IconTile icon={icon} />
          <Text variant="small" align="center">
            {t(label)}
          </Text>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  // A long label widens its card, and the row wraps before a word would break.
  action: {
    flexGrow: 1,
    minWidth: '22%',
    alignItems: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.tight,
    paddingVertical: spacing.between,
  },
});
