export const stock = `
  create table products (
    id uuid primary key default gen_random_uuid(),
    kind text not null check (kind in ('device', 'sim')),
    name text not null,
    name_key text not null,
    minimum integer not null default 10 check (minimum >= 0),
    unique (kind, name_key)
  );

  create table units (
    id uuid primary key default gen_random_uuid(),
    position bigint generated always as identity,
    kind text not null check (kind in ('device', 'sim')),
    product_id uuid not null references products,
    identifier text not null unique,
    alias text,
    alias_key text,
    status text not null
      check (status in ('in_stock', 'installed', 'suspended', 'faulty', 'returned', 'lost')),
    vehicle_id uuid references vehicles,
    received_at date not null,
    check (status <> 'suspended' or kind = 'sim'),
    check (status = 'suspended' or (status = 'installed') = (vehicle_id is not null))
  );
  create unique index on units (vehicle_id, kind) where vehicle_id is not null;
  create index on units (kind, position, id);
  create index on units (kind, status, position, id);
  create index on units (product_id, status);
  create index on units (product_id, position, id);
  create index on units (alias_key);
  -- Every search reads the whole list of pending entries, so it is kept short.
  create index on units using gin (identifier gin_trgm_ops) with (gin_pending_list_limit = 64);
  create index on units using gin (alias_key gin_trgm_ops) with (gin_pending_list_limit = 64);

  create table movements (
    id uuid primary key default gen_random_uuid(),
    position bigint generated always as identity,
    unit_id uuid not null references units,
    cause text not null check (cause in ('receipt', 'install', 'removal', 'undo', 'change')),
    from_status text,
    to_status text not null,
    vehicle_id uuid references vehicles,
    note text,
    previous_identifier text,
    staff_id uuid not null references staff,
    created_at timestamptz(3) not null
  );
  create index on movements (unit_id, position, id);
  create index on movements (vehicle_id);
  create index on movements (created_at, position);
`;
