import type { Area } from '@/navigation/area';

export const stockArea: Area = { screens: () => false, menu: [] };
