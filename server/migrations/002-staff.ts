export const staff = `
  create table roles (
    id uuid primary key default gen_random_uuid(),
    name text not null,
    name_key text not null unique,
    permissions text[] not null
  );

  create table staff (
    id uuid primary key default gen_random_uuid(),
    name text not null,
    name_key text not null,
    email text not null unique,
    role_id uuid not null references roles,
    active boolean not null default true,
    install_commission numeric(14, 2) not null default 0 check (install_commission >= 0),
    renewal_commission_pct numeric(5, 2) not null default 0
      check (renewal_commission_pct between 0 and 100),
    password_hash text not null,
    must_change_password boolean not null
  );
  create index on staff (name_key, id);
  create index on staff (role_id);

  create table sessions (
    token_hash text primary key,
    staff_id uuid not null references staff,
    expires_at timestamptz(3) not null
  );
  create index on sessions (staff_id);

  create table idempotency_keys (
    staff_id uuid not null references staff,
    key text not null,
    request_hash text not null,
    reply text,
    created_at timestamptz(3) not null,
    primary key (staff_id, key)
  );
  create index on idempotency_keys (created_at);

  create table attempts (
    key_hash text primary key,
    count integer not null,
    expires_at timestamptz(3) not null
  );
`;
