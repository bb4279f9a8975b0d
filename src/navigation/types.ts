import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AccessRoutes } from '@/screens/access/routes';
import type { BillingRoutes } from '@/screens/billing/routes';
import type { CommissionRoutes } from '@/screens/commissions/routes';
import type { CustomerRoutes } from '@/screens/customers/routes';
import type { HomeRoutes } from '@/screens/home/routes';
import type { JobRoutes } from '@/screens/jobs/routes';
import type { RenewalRoutes } from '@/screens/renewals/routes';
import type { ReportRoutes } from '@/screens/reports/routes';
import type { SettingsRoutes } from '@/screens/settings/routes';
import type { StaffRoutes } from '@/screens/staff/routes';
import type { StockRoutes } from '@/screens/stock/routes';
import type { VehicleRoutes } from '@/screens/vehicles/routes';

export type TabRoutes = Record<
  'Home' | 'Jobs' | 'Renewals' | 'Stock' | 'Customers' | 'More',
  undefined
>;

export type StackRoutes = AccessRoutes &
  BillingRoutes &
  CommissionRoutes &
  CustomerRoutes &
  HomeRoutes &
  JobRoutes &
  RenewalRoutes &
  ReportRoutes &
  SettingsRoutes &
  StaffRoutes &
  StockRoutes &
  VehicleRoutes & {
    Tabs: NavigatorScreenParams<TabRoutes> | undefined;
    Scanner: undefined;
  };

export type ScreenProps<Name extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Name>;

/** For a list that is a tab for some roles, and is pushed with a filter from elsewhere. */
export interface ListScreenProps<Name extends keyof StackRoutes> {
  route: { params?: StackRoutes[Name] };
}
