-- Timestamps have millisecond precision throughout, so that a paging cursor can hold one exactly.

create table users (
  id uuid primary key default gen_random_uuid(),
  email text not null unique,
  display_name text,
  role text check (role in ('member', 'employer', 'operator')),
  -- The role that an operator returns to when the operator role is removed.
  previous_role text check (previous_role in ('member', 'employer')),
  language text not null check (language in ('ko', 'en', 'vi', 'ja', 'zh')),
  premium_since timestamptz(3),
  is_premium boolean not null generated always as (premium_since is not null) stored,
  terms_accepted_at timestamptz(3),
  suspended_at timestamptz(3),
  created_at timestamptz(3) not null default now()
);
create index on users (suspended_at, id) where suspended_at is not null;

create table sign_in_codes (
  id bigint primary key generated always as identity,
  email_hash text not null,
  audience text not null check (audience in ('app', 'admin')),
  code_hash text not null,
  failed_attempt_count integer not null default 0,
  is_used boolean not null default false,
  created_at timestamptz(3) not null default now()
);
create index on sign_in_codes (email_hash);
create index on sign_in_codes (created_at);

create table sessions (
  id uuid primary key default gen_random_uuid(),
  token_hash text not null unique,
  user_id uuid not null references users on delete cascade,
  audience text not null check (audience in ('app', 'admin')),
  expires_at timestamptz(3) not null
);
create index on sessions (user_id);
create index on sessions (expires_at);

create table blocks (
  blocker_id uuid not null references users on delete cascade,
  blocked_id uuid not null references users on delete cascade,
  created_at timestamptz(3) not null default now(),
  primary key (blocker_id, blocked_id),
  check (blocker_id <> blocked_id)
);
create index on blocks (blocked_id);

create table idempotency_keys (
  user_id uuid not null references users on delete cascade,
  key text not null,
  request_hash text not null,
  record_id uuid not null unique,
  primary key (user_id, key)
);

-- Queue jobs carry only the id of a row here, so deleting a user also deletes their unsent mail.
create table notice_mails (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  type text not null,
  variables jsonb not null
);
create index on notice_mails (user_id);

create table audit_log (
  id bigint primary key generated always as identity,
  operator_id uuid references users on delete set null,
  -- Copied because the log of ID number access must outlive the operator's account.
  operator_email text not null,
  action text not null,
  target_id uuid not null,
  created_at timestamptz(3) not null default now()
);
create index on audit_log (target_id);
create index on audit_log (operator_id);

-- The layout that rate-limiter-flexible expects.
create table rate_limits (
  key varchar(255) primary key,
  points integer not null default 0,
  expire bigint
);

-- The layout that @socket.io/postgres-adapter expects.
create table socket_io_attachments (
  id bigserial unique,
  created_at timestamptz default now(),
  payload bytea
);
