/** A released script never changes: add another. */
export const registryMigrations = {
  '001-companies': `
    create table companies (
      code text primary key,
      name text not null,
      api_base text not null,
      currency text not null,
      locale text not null,
      time_zone text not null
    );
  `,
};
