import type { Page } from '@installbay/domain/paging';
import type { VehicleFilter } from '@installbay/domain/vehicles/schemas';
import type { Vehicle } from '@installbay/domain/vehicles/types';
import { api, list, read } from './api';

export const vehiclesService = api.injectEndpoints({
  endpoints: build => ({
    listVehicles: list<Page<Vehicle>, VehicleFilter>(build, params => ({
      url: '/vehicles',
      params,
    })),
    getVehicle: read<Vehicle, string>(build, id => ({
      url: `/vehicles/${id}`,
    })),
  }),
}).endpoints;
