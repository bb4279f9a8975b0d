export const renewals = `
  create index on vehicles (renewal_expiry, id) where status = 'active';

  create table follow_ups (
    id uuid primary key default gen_random_uuid(),
    vehicle_id uuid not null references vehicles,
    customer_id uuid not null references customers,
    staff_id uuid not null references staff,
    note text not null,
    outcome text not null check (outcome in ('promised', 'refused', 'unreachable', 'other')),
    next_date date,
    created_at timestamptz(3) not null
  );
  create index on follow_ups (vehicle_id, created_at, id);
  create index on follow_ups (customer_id, created_at, id);

  create table expiry_changes (
    id uuid primary key default gen_random_uuid(),
    vehicle_id uuid not null references vehicles,
    customer_id uuid not null references customers,
    staff_id uuid not null references staff,
    expiry_before date,
    expiry_after date not null,
    reason text not null,
    created_at timestamptz(3) not null
  );
  create index on expiry_changes (vehicle_id, created_at, id);
  create index on expiry_changes (customer_id, created_at, id);
`;
