import type { SearchKind } from '@installbay/domain/home/search';

export type HomeRoutes = {
  Search: undefined;
  AllMatches: { kind: SearchKind; query: string };
};
