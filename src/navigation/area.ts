import type { ParseKeys } from 'i18next';
import type { FunctionComponent, ReactElement } from 'react';
import type { IconSource } from '@/components';
import type { Can } from '@/hooks/useSession';
import type { TabRoutes } from './types';
import type { StackNavigation } from './useStack';

export const MENU_GROUPS = ['work', 'money', 'company', 'account'] as const;

export interface MenuEntry {
  group: (typeof MENU_GROUPS)[number];
  icon: IconSource;
  label: ParseKeys;
  hint: ParseKeys;
  isAllowed(can: Can): boolean;
  open(stack: StackNavigation): void;
  /** Makes the entry a tab instead, while the tab bar has room. */
  tab?: {
    name: keyof TabRoutes;
    component: FunctionComponent<{ route: object }>;
  };
}

/** How one folder of `screens/` joins the app. */
export interface Area {
  /** Only the screens that this person may open, so a lost permission closes them. */
  screens(can: Can): ReactElement | false;
  menu: MenuEntry[];
}
