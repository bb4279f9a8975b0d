import type { Area } from '@/navigation/area';

export const billingArea: Area = { screens: () => false, menu: [] };
