import type { Area } from '@/navigation/area';

export const commissionArea: Area = { screens: () => false, menu: [] };
