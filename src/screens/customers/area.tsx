import type { Area } from '@/navigation/area';

export const customerArea: Area = { screens: () => false, menu: [] };
