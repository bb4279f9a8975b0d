import type { Area } from '@/navigation/area';

export const staffArea: Area = { screens: () => false, menu: [] };
