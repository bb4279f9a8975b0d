import Gauge from 'lucide-react-native/icons/gauge';
import Package from 'lucide-react-native/icons/package';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import type { Area } from '@/navigation/area';
import { Stack } from '@/navigation/Stack';
import { StockLevelsScreen } from './levels/StockLevelsScreen';
import { ReceiveScreen } from './receive/ReceiveScreen';
import { StockListScreen } from './StockListScreen';
import { EditUnitScreen } from './unit/EditUnitScreen';
import { UnitScreen } from './unit/UnitScreen';

export const stockArea: Area = {
  screens: can =>
    can('stock.view') && (
      <>
        <Stack.Screen name="StockList" component={StockListScreen} />
        <Stack.Screen name="Unit" component={UnitScreen} />
        <Stack.Screen name="StockLevels" component={StockLevelsScreen} />
        {can('stock.receive') && (
          <Stack.Screen name="Receive" component={ReceiveScreen} />
        )}
        {can('stock.write') && (
          <Stack.Screen name="EditUnit" component={EditUnitScreen} />
        )}
      </>
    ),
  menu: [
    {
      group: 'work',
      icon: Package,
      label: 'stock.title',
      hint: 'stock.menuHint',
      isAllowed: can => can('stock.view'),
      open: stack => stack.push('StockList'),
      tab: { name: 'Stock', component: StockListScreen },
    },
    {
      group: 'work',
      icon: PackagePlus,
      label: 'stock.receiveStock',
      hint: 'stock.home.receiveHint',
      isAllowed: can => can('stock.receive'),
      open: stack => stack.push('Receive'),
    },
    {
      group: 'work',
      icon: Gauge,
      label: 'stock.levels.title',
      hint: 'stock.levels.menuHint',
      isAllowed: can => can('stock.view'),
      open: stack => stack.push('StockLevels'),
    },
  ],
};
