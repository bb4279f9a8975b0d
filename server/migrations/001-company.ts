export const company = `
  create extension if not exists pg_trgm;

  create table company (
    code text primary key,
    name text not null,
    api_base text not null,
    currency text not null,
    locale text not null,
    time_zone text not null
  );
  create unique index company_has_one_row on company ((true));

  create table counters (
    prefix text primary key,
    value integer not null
  );
`;
