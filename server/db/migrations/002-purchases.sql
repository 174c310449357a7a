create extension if not exists pg_trgm;

create table payments (
  id uuid primary key default gen_random_uuid(),
  kind text not null check (kind in ('sim', 'esim')),
  -- No foreign key: an unsettled charge is repeated with the same id after the account is deleted.
  user_id uuid not null,
  amount_krw integer not null check (amount_krw > 0),
  state text not null check (state in ('pending', 'paid', 'refund_pending', 'refunded')),
  provider_payment_id text,
  attempt_count integer not null default 0,
  -- Null once settled. Otherwise a charge, an eSIM or a refund is outstanding.
  next_attempt_at timestamptz(3),
  created_at timestamptz(3) not null default now(),
  -- The time of the last change of state.
  updated_at timestamptz(3) not null default now(),
  check ((state = 'pending') = (provider_payment_id is null)),
  check (state in ('paid', 'refunded') or next_attempt_at is not null)
);
create index on payments (next_attempt_at) where next_attempt_at is not null;
create index on payments (created_at, id) where next_attempt_at is not null;

create table carriers (
  id text primary key,
  name text not null
);

create table plans (
  id text primary key,
  carrier_id text not null references carriers,
  name text not null,
  monthly_krw integer not null check (monthly_krw >= 0),
  data_gb double precision not null check (data_gb >= 0 or data_gb = -1),
  voice_min integer not null check (voice_min >= -1),
  contract_months integer not null check (contract_months >= 0),
  activation_fee_krw integer not null check (activation_fee_krw >= 0),
  passport_ok boolean not null default false,
  active boolean not null default true
);
create index on plans (monthly_krw, id) where active;
create index on plans (carrier_id, monthly_krw, id);

create table pickup_points (
  id text primary key,
  kind text not null check (kind in ('store', 'airport')),
  name text not null,
  terminal text,
  address text not null,
  directions text,
  opens_at text not null check (opens_at ~ '^\d\d:\d\d$'),
  closes_at text not null check (closes_at ~ '^\d\d:\d\d$'),
  active boolean not null default true
);

-- Columns that identify the applicant are nullable because account deletion clears them.
create table sim_applications (
  id uuid primary key default gen_random_uuid(),
  user_id uuid references users,
  plan_id text not null references plans,
  plan jsonb not null,
  payment_id uuid unique references payments,
  full_name text,
  name_search_key text,
  id_type text not null check (id_type in ('residence_card', 'passport')),
  id_number_enc text,
  id_number_masked text,
  nationality text,
  birth_date date,
  phone_contact text,
  fulfilment text not null check (fulfilment in ('store', 'airport', 'delivery')),
  arrival_date date,
  arrival_time text,
  pickup_point_id text references pickup_points,
  delivery jsonb,
  state text not null check (
    state in (
      'pending_payment', 'submitted', 'approved', 'ready', 'shipped',
      'activated', 'rejected', 'cancelled'
    )
  ),
  pickup_code text not null unique,
  courier text,
  tracking_no text,
  sim_number text,
  reason text,
  received_at timestamptz(3),
  created_at timestamptz(3) not null default now(),
  check ((fulfilment = 'delivery') = (pickup_point_id is null)),
  check (state <> 'shipped' or fulfilment = 'delivery'),
  check (state <> 'ready' or fulfilment <> 'delivery')
);
create unique index sim_applications_one_unfinished on sim_applications (user_id)
  where state in ('pending_payment', 'submitted', 'approved', 'ready', 'shipped');
create index on sim_applications (user_id, created_at, id);
create index on sim_applications (created_at, id);
create index on sim_applications (state, created_at, id);
create index on sim_applications (created_at, id) where state in ('ready', 'shipped');
create index on sim_applications (created_at, id) where state in ('rejected', 'cancelled');
create index on sim_applications (arrival_date, arrival_time) where fulfilment = 'airport';
create index on sim_applications using gin (name_search_key gin_trgm_ops);

-- Kept by triggers, so that the staff queue's totals do not get slower as the table grows.
create table sim_state_counts (
  state text primary key,
  count integer not null
);

create function update_sim_state_counts() returns trigger language plpgsql as $$
begin
  -- Taking one lock first stops two moves from locking the counts in opposite orders.
  perform pg_advisory_xact_lock(hashtext('dochak:sim_state_counts'));
  if tg_op <> 'INSERT' then
    update sim_state_counts counts set count = counts.count - removed.count
      from (select state, count(*) from old_rows group by state) removed
      where counts.state = removed.state;
  end if;
  if tg_op <> 'DELETE' then
    insert into sim_state_counts select state, count(*) from new_rows group by state
      on conflict (state) do update set count = sim_state_counts.count + excluded.count;
  end if;
  return null;
end $$;

create trigger count_inserts after insert on sim_applications
  referencing new table as new_rows execute function update_sim_state_counts();
create trigger count_updates after update on sim_applications
  referencing old table as old_rows new table as new_rows execute function update_sim_state_counts();
create trigger count_deletes after delete on sim_applications
  referencing old table as old_rows execute function update_sim_state_counts();

create table sim_events (
  id bigint primary key generated always as identity,
  sim_application_id uuid not null references sim_applications on delete cascade,
  state text not null,
  -- Null when the applicant or the server made the move.
  operator_id uuid references users on delete set null,
  created_at timestamptz(3) not null default now()
);
create index on sim_events (sim_application_id);
create index on sim_events (operator_id) where operator_id is not null;

create table esim_packages (
  id text primary key,
  country_code text not null,
  data_gb double precision not null check (data_gb > 0),
  days integer not null check (days > 0),
  price_krw integer not null check (price_krw > 0),
  active boolean not null default true,
  sold_count integer not null default 0
);
create index on esim_packages (country_code, data_gb, days, id);

create table esim_orders (
  id uuid primary key default gen_random_uuid(),
  user_id uuid references users,
  package_id text not null references esim_packages,
  payment_id uuid not null unique references payments,
  country_code text not null,
  data_gb double precision not null,
  days integer not null,
  price_krw integer not null,
  state text not null check (
    state in ('pending_payment', 'paid', 'provisioned', 'installed', 'active', 'expired', 'failed')
  ),
  iccid text,
  activation_code text,
  used_mb integer not null default 0 check (used_mb >= 0),
  total_mb integer not null check (total_mb >= 0),
  expires_at timestamptz(3),
  usage_checked_at timestamptz(3),
  created_at timestamptz(3) not null default now()
);
create index on esim_orders (user_id, created_at, id);
create index on esim_orders (created_at, id);
create index on esim_orders (iccid);
create index on esim_orders (expires_at) where state = 'active';
