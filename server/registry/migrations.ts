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
  '002-quote-requests': `
    create table quote_requests (
      id uuid primary key default gen_random_uuid(),
      company text not null,
      contact text not null,
      fleet_size integer not null check (fleet_size > 0),
      country text not null,
      created_at timestamptz(3) not null,
      request_hash text not null unique
    );
    create index on quote_requests (created_at);
  `,
  '003-attempts': `
    create table attempts (
      key_hash text primary key,
      count integer not null,
      expires_at timestamptz(3) not null
    );
  `,
};
