import type { Area } from '@/navigation/area';

export const renewalArea: Area = { screens: () => false, menu: [] };
