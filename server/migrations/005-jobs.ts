export const jobs = `
  create table jobs (
    id uuid primary key default gen_random_uuid(),
    number text not null unique,
    type text not null check (type in ('install', 'removal')),
    status text not null check (status in ('scheduled', 'completed', 'cancelled')),
    customer_id uuid not null references customers,
    vehicle_id uuid not null references vehicles,
    device_id uuid references units,
    sim_id uuid references units,
    technician_id uuid not null references staff,
    scheduled_at timestamptz(3) not null,
    notes text not null,
    created_at timestamptz(3) not null,
    completed_at timestamptz(3),
    completed_by uuid references staff,
    already_fitted boolean not null default false,
    device_outcome text check (device_outcome in ('good', 'faulty', 'lost')),
    sim_outcome text check (sim_outcome in ('good', 'faulty', 'lost')),
    vehicle_status_before text,
    expiry_set date,
    cancelled_at timestamptz(3),
    cancelled_by uuid references staff,
    cancel_reason text,
    dated_at timestamptz(3) not null
      generated always as (coalesce(completed_at, scheduled_at)) stored
  );
  create unique index on jobs (vehicle_id) where status = 'scheduled';
  create unique index on jobs (device_id) where status = 'scheduled';
  create unique index on jobs (sim_id) where status = 'scheduled';
  create index on jobs (customer_id) where status = 'scheduled';
  create index on jobs (dated_at, id);
  create index on jobs (status, dated_at, id);
  create index on jobs (technician_id, status, dated_at, id);
  create index on jobs (customer_id, coalesce(cancelled_at, dated_at), id);
  create index on jobs (vehicle_id, dated_at, id);
  create index on jobs (device_id);
  create index on jobs (sim_id);

  alter table movements add job_id uuid references jobs;
  create index on movements (job_id);

  create table commissions (
    id uuid primary key default gen_random_uuid(),
    staff_id uuid not null references staff,
    source_type text not null check (source_type in ('job', 'payment')),
    source_id uuid not null,
    amount numeric(14, 2) not null,
    taken_back boolean not null,
    created_at timestamptz(3) not null,
    unique (source_id, taken_back)
  );
  create index on commissions (staff_id, created_at, id);
  create index on commissions (created_at, id);
  create index on commissions (source_id) where taken_back;
`;
