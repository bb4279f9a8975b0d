import type { Area } from '@/navigation/area';

export const vehicleArea: Area = { screens: () => false, menu: [] };
