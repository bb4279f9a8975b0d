export const billing = `
  create table invoices (
    id uuid primary key default gen_random_uuid(),
    number text not null unique,
    customer_id uuid not null references customers,
    lines jsonb not null,
    tax_pct numeric(5, 2) not null check (tax_pct between 0 and 100),
    total numeric(14, 2) not null check (total > 0),
    paid numeric(14, 2) not null default 0 check (paid between 0 and total),
    due_date date not null,
    created_at timestamptz(3) not null,
    created_by uuid not null references staff,
    voided_at timestamptz(3),
    voided_by uuid references staff,
    void_reason text,
    status text not null generated always as (
      case
        when voided_at is not null then 'void'
        when paid = total then 'paid'
        when paid > 0 then 'partial'
        else 'open'
      end
    ) stored,
    balance numeric(14, 2) not null generated always as (
      case when voided_at is null then total - paid else 0 end
    ) stored,
    check (voided_at is null or paid = 0)
  );
  create index on invoices (created_at, id);
  create index on invoices (status, created_at, id);
  create index on invoices (customer_id, created_at, id);
  create index on invoices (customer_id) include (balance) where balance > 0;
  create index on invoices (created_at, id) where balance > 0;
  create index on invoices (due_date, id) where balance > 0;

  create table payments (
    id uuid primary key default gen_random_uuid(),
    number text not null unique,
    customer_id uuid not null references customers,
    invoice_id uuid references invoices,
    vehicle_id uuid references vehicles,
    amount numeric(14, 2) not null check (amount > 0),
    method text not null check (method in ('cash', 'bank', 'card', 'mobile')),
    paid_at timestamptz(3) not null,
    reference text not null,
    recorded_by uuid not null references staff,
    created_at timestamptz(3) not null,
    expiry_before date,
    expiry_after date,
    reversed_at timestamptz(3),
    reversed_by uuid references staff,
    reverse_reason text,
    check (invoice_id is not null or vehicle_id is not null)
  );
  create index on payments (paid_at, id);
  create index on payments (customer_id, paid_at, id);
  create index on payments (vehicle_id, paid_at, id);
  create index on payments (invoice_id);
  create index on payments (upper(reference));
`;
