// Home and the head of each list show sums over tens of thousands of rows. Triggers keep
// those sums in the same transaction as the rows, so they are exact and cost one small read.
export const totals = `
  create table totals (
    id bigint primary key generated always as identity,
    name text not null,
    key text not null,
    count integer not null,
    amount numeric not null
  ) with (fillfactor = 50);
  create index on totals (name, key);

  -- A total is the sum of its rows. Where another transaction holds them all,
  -- this one adds a row, so that no write ever waits for a total.
  create function add_to_total(total_name text, total_key text, more bigint, more_amount numeric)
  returns void language plpgsql as $$
  begin
    update totals set count = count + more, amount = amount + more_amount
    where id = (
      select id from totals where name = total_name and key = total_key
      limit 1 for update skip locked
    );
    if not found then
      insert into totals (name, key, count, amount)
      values (total_name, total_key, more, more_amount);
    end if;
  end $$;

  create function keep_totals() returns trigger language plpgsql as $$
  declare
    sign integer := tg_argv[0];
  begin
    case tg_table_name
    when 'units' then
      perform add_to_total(status, product_id::text, sign * count(*), 0)
      from changed where status in ('in_stock', 'faulty') group by status, product_id;
    when 'customers' then
      perform add_to_total('customers', '', sign * count(*), 0)
      from changed where deleted_at is null having count(*) > 0;
    when 'invoices' then
      perform add_to_total('unpaid', '', sign * count(*), sign * sum(balance))
      from changed where balance > 0 having count(*) > 0;
    when 'vehicles' then
      perform add_to_total(
        'expiring', to_char(renewal_expiry, 'YYYY-MM-DD'), sign * count(*), sign * sum(renewal_fee)
      )
      from changed where status = 'active' and not owner_deleted group by renewal_expiry;
    end case;
    return null;
  end $$;

  do $$
  declare
    source text;
  begin
    foreach source in array array['units', 'customers', 'invoices', 'vehicles'] loop
      execute format('
        create trigger add_inserted after insert on %1$I
          referencing new table as changed execute function keep_totals(1);
        create trigger subtract_updated after update on %1$I
          referencing old table as changed execute function keep_totals("-1");
        create trigger add_updated after update on %1$I
          referencing new table as changed execute function keep_totals(1);
        create trigger subtract_deleted after delete on %1$I
          referencing old table as changed execute function keep_totals("-1");
      ', source);
    end loop;
  end $$;
`;
