export type HomeRoutes = {
  Search: undefined;
};
