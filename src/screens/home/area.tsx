import type { Area } from '@/navigation/area';

export const homeArea: Area = { screens: () => false, menu: [] };
