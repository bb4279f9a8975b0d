import type { Page } from '@installbay/domain/paging';
import type {
  NewVehicleInput,
  OwnerInput,
  VehicleFilter,
  VehicleInput,
} from '@installbay/domain/vehicles/schemas';
import type { Vehicle, VehicleDetail } from '@installbay/domain/vehicles/types';
import { api, list, read, write } from './api';

export const vehiclesService = api.injectEndpoints({
  endpoints: build => ({
    listVehicles: list<Page<Vehicle>, VehicleFilter>(build, params => ({
      url: '/vehicles',
      params,
    })),
    getVehicle: read<VehicleDetail, string>(build, id => ({
      url: `/vehicles/${id}`,
    })),
    addVehicle: write<Vehicle, NewVehicleInput>(build, data => ({
      method: 'POST',
      url: '/vehicles',
      data,
    })),
    editVehicle: write<Vehicle, VehicleInput & { id: string }>(
      build,
      ({ id, ...data }) => ({ method: 'PUT', url: `/vehicles/${id}`, data }),
    ),
    deleteVehicle: write<object, string>(build, id => ({
      method: 'DELETE',
      url: `/vehicles/${id}`,
    })),
    moveVehicle: write<Vehicle, OwnerInput & { id: string }>(
      build,
      ({ id, ...data }) => ({
        method: 'POST',
        url: `/vehicles/${id}/move`,
        data,
      }),
    ),
    markVehicleRemoved: write<Vehicle, string>(build, id => ({
      method: 'POST',
      url: `/vehicles/${id}/mark-removed`,
    })),
  }),
}).endpoints;
