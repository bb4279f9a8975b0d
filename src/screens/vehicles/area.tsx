import type { Area } from '@/navigation/area';
import { Stack } from '@/navigation/Stack';
import { EditVehicleScreen } from './form/EditVehicleScreen';
import { NewVehicleScreen } from './form/NewVehicleScreen';
import { VehicleScreen } from './page/VehicleScreen';

export const vehicleArea: Area = {
  screens: can =>
    can('customers.view') && (
      <>
        <Stack.Screen name="Vehicle" component={VehicleScreen} />
        {can('customers.write') && (
          <>
            <Stack.Screen name="NewVehicle" component={NewVehicleScreen} />
            <Stack.Screen name="EditVehicle" component={EditVehicleScreen} />
          </>
        )}
      </>
    ),
  menu: [],
};
