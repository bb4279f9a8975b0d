export const customers = `
  create table customers (
    id uuid primary key default gen_random_uuid(),
    name text not null,
    name_key text not null,
    phone text not null,
    phone_digits text not null,
    email text,
    address text,
    created_at timestamptz(3) not null,
    deleted_at timestamptz(3)
  );
  create index on customers (name_key, id);
  create index on customers (name_key, id) where deleted_at is not null;
  create index on customers (right(phone_digits, 7));
  create index on customers using gin (name_key gin_trgm_ops) with (gin_pending_list_limit = 64);
  create index on customers using gin (phone_digits gin_trgm_ops) with (gin_pending_list_limit = 64);

  create table vehicles (
    id uuid primary key default gen_random_uuid(),
    customer_id uuid not null references customers,
    plate text not null,
    plate_key text not null unique,
    make text not null,
    model text not null,
    status text not null check (status in ('pending', 'active', 'removed')),
    renewal_expiry date,
    renewal_fee numeric(14, 2) not null check (renewal_fee >= 0),
    owner_deleted boolean not null default false,
    created_at timestamptz(3) not null,
    check (status <> 'active' or renewal_expiry is not null)
  );
  create index on vehicles (customer_id, plate_key, id) include (plate, status, renewal_expiry);
  create index on vehicles using gin (plate_key gin_trgm_ops) with (gin_pending_list_limit = 64);

  create table vehicle_changes (
    id uuid primary key default gen_random_uuid(),
    kind text not null check (kind in ('move', 'markedRemoved')),
    vehicle_id uuid not null references vehicles,
    customer_id uuid not null references customers,
    new_customer_id uuid references customers,
    staff_id uuid not null references staff,
    created_at timestamptz(3) not null,
    check ((kind = 'move') = (new_customer_id is not null))
  );
  create index on vehicle_changes (vehicle_id);
  create index on vehicle_changes (customer_id);
  create index on vehicle_changes (new_customer_id);
`;
